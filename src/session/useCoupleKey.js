import { useCurrentUser } from './SessionContext';

/** The storage key `name` for the current couple, so that a new partner's forms start empty. */
export function useCoupleKey(name) {
  return `${name}.${useCurrentUser().coupleId}`;
}
