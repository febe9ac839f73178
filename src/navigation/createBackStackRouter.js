import { CommonActions } from '@react-navigation/native';

/**
 * Overrides the drawer router so that going back behaves like a stack: returning to a screen drops
 * the screens after it, a form is dropped once left, and the first route is the last stop.
 */
export function createBackStackRouter(router, formRouteNames) {
  function pruneHistory(previousState, nextState) {
    const current = nextState.history.findLast((item) => item.type === 'route');
    const visited = previousState.history.filter((item) => item.type === 'route');
    const revisitIndex = visited.findIndex((item) => item.key === current.key);
    const isReturnable = (item) =>
      nextState.routes.some(({ key, name }) => key === item.key && !formRouteNames.includes(name));
    const earlier = revisitIndex === -1 ? visited : visited.slice(0, revisitIndex);
    const history = nextState.index === 0 ? [current] : [...earlier.filter(isReturnable), current];
    return { ...nextState, history };
  }

  function getStateForAction(state, action, options) {
    const nextState = router.getStateForAction(state, action, options);
    if (action.type === 'GO_BACK' && !nextState && state.index > 0) {
      return getStateForAction(state, CommonActions.navigate(state.routeNames[0]), options);
    }
    return action.type === 'NAVIGATE' && nextState ? pruneHistory(state, nextState) : nextState;
  }

  return { getStateForAction };
}
