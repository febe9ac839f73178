import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildErrorResponse, createFakeServer } from '../../../dev/fakeServer';
import { buildSoloUser, COUPLE_ID, USER_ID } from '../../../tests/records';
import { advanceTime, renderApp, setIsOnline } from '../../../tests/renderApp';

async function openSetting(title, server = createFakeServer()) {
  const app = await renderApp({ path: 'settings', server });
  fireEvent.press(await screen.findByText(title));
  return app;
}

async function pressButton(label) {
  fireEvent.press(await screen.findByLabelText(label));
  await advanceTime(1);
}

async function confirmWithPassword({ openLabel, confirmLabel }) {
  await pressButton(openLabel);
  fireEvent.changeText(await screen.findByLabelText('Password'), 'correct horse');
  await pressButton(confirmLabel);
}

async function confirmUnpairing() {
  await pressButton('Unpair from Sam');
  await pressButton('Unpair now');
}

test('a solo user is not offered Unpair', async () => {
  await renderApp({ path: 'settings', user: buildSoloUser() });
  await screen.findByText('Delete account');
  expect(screen.queryByText('Unpair')).toBeNull();
});

test('unpairing is disabled offline', async () => {
  await openSetting('Unpair');
  await setIsOnline(false);
  expect(await screen.findByLabelText('Unpair from Sam')).toBeDisabled();
});

test('unpairing names the couple that the screen showed', async () => {
  const { server } = await openSetting('Unpair');
  server.setHandler('post', '/couples/leave', () => ({ data: buildSoloUser() }));
  await confirmUnpairing();
  expect(server.listRequests('post', '/couples/leave')[0].body).toEqual({ coupleId: COUPLE_ID });
});

test('a failed unpairing is shown', async () => {
  const { server } = await openSetting('Unpair');
  server.setHandler('post', '/couples/leave', () => buildErrorResponse(500, 'error'));
  await confirmUnpairing();
  expect(await screen.findByText('That didn’t work. Please try again.')).toBeOnTheScreen();
});

test('unpairing after the partner has left shows the solo result', async () => {
  const { server } = await openSetting('Unpair');
  server.setHandler('post', '/couples/leave', () => buildErrorResponse(409, 'couple_ended'));
  server.setHandler('get', '/me', () => ({ data: buildSoloUser() }));
  await confirmUnpairing();
  expect(await screen.findByText('You’re no longer paired')).toBeOnTheScreen();
});

test('a share sheet that fails to open is reported', async () => {
  const { server, adapters } = await openSetting('Export my data');
  server.setHandler('post', '/me/export', () => ({ data: new ArrayBuffer(4) }));
  adapters.sharing.shareFile.mockRejectedValue(new Error('No space left on device'));
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await confirmWithPassword({ openLabel: 'Create my export', confirmLabel: 'Export' });
  expect(await screen.findByText('That didn’t work. Please try again.')).toBeOnTheScreen();
});

test('deletion erases local data even if the session ends before the response', async () => {
  const valuesKey = `evenkeel.${USER_ID}.values`;
  await AsyncStorage.setItem(valuesKey, JSON.stringify({ version: 1, state: { draft: 'Hi' } }));
  const { server } = await openSetting('Delete account');
  let sendResponse;
  server.setHandler('post', '/me/delete', () => new Promise((resolve) => (sendResponse = resolve)));
  await confirmWithPassword({ openLabel: 'Delete my account', confirmLabel: 'Delete for good' });

  server.setHandler('get', '/me', () => buildErrorResponse(401, 'session_ended'));
  server.publishEvent('me');
  await screen.findByText('Continue with email');
  await act(async () => sendResponse({ status: 204 }));

  await screen.findByText('Your account is deleted. Take good care.');
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(USER_ID))).toEqual([]);
});
