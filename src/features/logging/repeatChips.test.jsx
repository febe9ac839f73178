import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServer } from '../../../dev/fakeServer';
import { buildEntry } from '../../../tests/records';
import { advanceTime, renderApp } from '../../../tests/renderApp';

const SETTLE_TIME_MS = 100;

async function launchApp() {
  const server = createFakeServer();
  server.setRecordDefaults('entries', buildEntry());
  await renderApp({ server });
  return server;
}

async function leaveHome() {
  await advanceTime(SETTLE_TIME_MS);
  fireEvent.press(screen.getByRole('tab', { name: 'Balance' }));
  await advanceTime(SETTLE_TIME_MS);
}

test('leaving Home after logging refetches the chips', async () => {
  const server = await launchApp();
  fireEvent.changeText(screen.getByLabelText('What you did'), 'dishes');
  fireEvent.press(screen.getByLabelText('Save'));
  await leaveHome();
  expect(server.listRequests('get', '/entry-repeats')).toHaveLength(2);
});

test('leaving Home without logging does not refetch the chips', async () => {
  const server = await launchApp();
  await leaveHome();
  expect(server.listRequests('get', '/entry-repeats')).toHaveLength(1);
});
