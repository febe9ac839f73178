export { useCurrentUser, useSession } from './SessionContext';
export { useCurrentUserMutation, useUpdateCurrentUser } from './useCurrentUserMutation';
export { getPartnerName, usePartnerName } from './usePartnerName';
