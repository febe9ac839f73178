import { CommonActions, DrawerRouter } from '@react-navigation/native';
import { createBackStackRouter } from './createBackStackRouter';

const OPTIONS = {
  routeNames: ['Home', 'Balance', 'History', 'Record', 'Review'],
  routeParamList: {},
  routeGetIdList: {},
};

/** The screens that repeated Back shows after visiting `names`, the first one at launch. */
function listBackStack([initialRouteName, ...names]) {
  const drawerRouter = DrawerRouter({ backBehavior: 'history', initialRouteName });
  const { getStateForAction } = createBackStackRouter(drawerRouter, ['Record', 'Review']);
  let state = drawerRouter.getInitialState(OPTIONS);
  for (const name of names) state = getStateForAction(state, CommonActions.navigate(name), OPTIONS);

  const backStack = [];
  while ((state = getStateForAction(state, CommonActions.goBack(), OPTIONS))) {
    backStack.push(state.routes[state.index].name);
  }
  return backStack;
}

test.each([
  ['retraces the visited screens', ['Home', 'Balance', 'History'], ['Balance', 'Home']],
  ['skips a form that was left', ['Home', 'Record', 'Review'], ['Home']],
  ['leaves the app from Home', ['Home', 'Balance', 'Home'], []],
  ['does not loop', ['Home', 'Balance', 'History', 'Balance'], ['Home']],
  ['returns to Home after a deep link', ['History'], ['Home']],
])('Back %s', (_description, visitedNames, expectedBackStack) => {
  expect(listBackStack(visitedNames)).toEqual(expectedBackStack);
});
