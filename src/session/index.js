export { useCurrentUser, useSession } from './SessionContext';
export { useCoupleKey } from './useCoupleKey';
export { useCurrentUserMutation, useUpdateCurrentUser } from './useCurrentUserMutation';
export { getPartnerName, usePartnerName } from './usePartnerName';
