import { createContext, use } from 'react';

export const SessionContext = createContext(null);
export const CurrentUserContext = createContext(null);

/** Returns `{ signIn, signOut, signOutAndRevoke, eraseUnsyncedData }`. */
export function useSession() {
  return use(SessionContext);
}

/**
 * The signed-in user, or null when signed out. `partner` and `coupleId` are null while solo.
 *
 * @returns {import('zod').infer<typeof import('../api/generated/schemas').MeRetrieveResponse>}
 */
export function useCurrentUser() {
  return use(CurrentUserContext);
}
