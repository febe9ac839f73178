import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakeAdapters } from '../../../tests/fakes';
import { USER_ID } from '../../../tests/records';
import { renderApp } from '../../../tests/renderApp';

async function launchLockedApp({ isOwner }) {
  const values = { version: 1, state: { 'appLock.isEnabled': true } };
  await AsyncStorage.setItem(`evenkeel.${USER_ID}.values`, JSON.stringify(values));
  const adapters = createFakeAdapters();
  adapters.biometrics.authenticateOwner.mockResolvedValue(isOwner);
  AppState.addEventListener.mockClear();
  await renderApp({ adapters });
  return adapters;
}

function changeAppState(appState) {
  return act(async () =>
    [...AppState.addEventListener.mock.calls].forEach(([, listener]) => listener(appState)),
  );
}

test('Home stays hidden when the prompt is cancelled', async () => {
  await launchLockedApp({ isOwner: false });
  expect(await screen.findByLabelText('Unlock')).toBeOnTheScreen();
  expect(screen.queryByText('You and Sam')).toBeNull();
});

test('the owner unlocks the app at launch', async () => {
  await launchLockedApp({ isOwner: true });
  expect(await screen.findByText('You and Sam')).toBeOnTheScreen();
});

test('the app locks again on resume', async () => {
  const { biometrics } = await launchLockedApp({ isOwner: true });
  biometrics.authenticateOwner.mockResolvedValue(false);

  await changeAppState('background');
  await changeAppState('active');

  expect(screen.getByLabelText('Unlock')).toBeOnTheScreen();
});

test('the lock hides the app in the list of recent apps', async () => {
  const { system } = await launchLockedApp({ isOwner: true });
  expect(system.hideRecentsPreview).toHaveBeenCalledTimes(1);
});

test('without the lock, the list of recent apps shows the app', async () => {
  const { adapters } = await renderApp();
  expect(adapters.system.hideRecentsPreview).not.toHaveBeenCalled();
});
