import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildErrorResponse, createFakeServer } from '../../../dev/fakeServer';
import { buildEntry } from '../../../tests/records';
import { advanceTime, renderApp, setIsOnline } from '../../../tests/renderApp';

const LAWN_SUGGESTION = { area: 'chores', tag: 'rhythm', minutes: 60, icon: 'garden' };

function renderLoggingApp(path) {
  const server = createFakeServer();
  server.setRecordDefaults('entries', buildEntry());
  server.setHandler('post', '/entry-suggestions', ({ body }) => ({
    data: { results: body.titles.map(() => LAWN_SUGGESTION) },
  }));
  server.setHandler('post', '/transcriptions', () => ({ data: { text: 'Mowed the lawn.' } }));
  return renderApp({ server, path });
}

async function typeSentence(sentence) {
  fireEvent.changeText(await screen.findByLabelText('What you did'), sentence);
}

async function pressControl(label) {
  fireEvent.press(await screen.findByLabelText(label));
  await advanceTime(1);
}

async function recordSpeech() {
  await pressControl('Log by voice');
  await screen.findByText('I’m listening');
  await pressControl('Stop recording');
}

test('a typed task is saved with its suggestion', async () => {
  const { server } = await renderLoggingApp();
  await typeSentence('mowed the lawn');
  await screen.findByText(/about 1 h/);

  await pressControl('Save');

  expect(server.listRecords('entries')).toMatchObject([{ title: 'Mowed the lawn', minutes: 60 }]);
});

test('a task saved before its suggestion arrives leaves its fields to the server', async () => {
  const { server } = await renderLoggingApp();
  await typeSentence('mowed the lawn');

  await pressControl('Save');

  const [{ body }] = server.listRequests('post', '/entries');
  expect([body.minutes, body.area, body.tag]).toEqual([undefined, undefined, undefined]);
});

test('a later estimate does not replace edited minutes', async () => {
  const { server } = await renderLoggingApp('log');
  await typeSentence('mowed the lawn');
  fireEvent.changeText(screen.getByLabelText('Minutes'), '240');
  await waitFor(() => expect(server.listRequests('post', '/entry-suggestions')).toHaveLength(1));

  await pressControl(/^Save/);

  expect(server.listRecords('entries')).toMatchObject([{ minutes: 240 }]);
});

test.each([
  ['0', 'Enter 1 or more.'],
  ['601', 'Enter 600 or less.'],
])('%s minutes get a field error', async (minutes, expectedMessage) => {
  await renderLoggingApp('log');
  await typeSentence('mowed the lawn');
  fireEvent.changeText(screen.getByLabelText('Minutes'), minutes);

  await pressControl(/^Save/);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a double tap on Save creates one entry', async () => {
  const { server } = await renderLoggingApp('log');
  await typeSentence('mowed the lawn');
  const saveButton = screen.getByLabelText(/^Save/);

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime(100);

  expect(server.listRecords('entries')).toHaveLength(1);
});

test('a removed task returns with Undo', async () => {
  await renderLoggingApp('log');
  await typeSentence('mowed the lawn and paid the rent');
  await pressControl('Remove Mowed the lawn');

  fireEvent.press(screen.getByText('Undo'));

  expect(await screen.findByText('That’s two things')).toBeOnTheScreen();
});

test('an interrupted recording is transcribed', async () => {
  const { adapters } = await renderLoggingApp();
  await pressControl('Log by voice');

  adapters.microphone.recorder.getStatus.mockReturnValue({ isRecording: false });

  expect(await screen.findByDisplayValue('Mowed the lawn')).toBeOnTheScreen();
});

test('a cancelled recording waits on Home', async () => {
  await renderLoggingApp();
  await pressControl('Log by voice');
  await screen.findByText('I’m listening');

  await pressControl('Close');

  expect(await screen.findByLabelText('Log it')).toBeOnTheScreen();
});

test('an offline recording is confirmed with its original time', async () => {
  const { server } = await renderLoggingApp();
  await setIsOnline(false);
  await recordSpeech();
  const recordingTime = Date.now();
  await pressControl('Done');
  jest.setSystemTime(recordingTime + 3_600_000);
  await setIsOnline(true);

  await pressControl('Log it');

  expect(Date.parse(server.listRecords('entries')[0].doneAt)).toBeLessThanOrEqual(recordingTime);
});

test('corrupt audio gets a clear message', async () => {
  const { server } = await renderLoggingApp();
  server.setHandler('post', '/transcriptions', () => buildErrorResponse(400, 'invalid_audio'));

  await recordSpeech();

  expect(await screen.findByText('That recording couldn’t be read.')).toBeOnTheScreen();
});

test('a denied microphone links to system settings', async () => {
  const { adapters } = await renderLoggingApp();
  adapters.microphone.requestPermission.mockResolvedValue(false);
  await pressControl('Log by voice');

  await pressControl('Open settings');

  expect(adapters.system.openSettings).toHaveBeenCalled();
});
