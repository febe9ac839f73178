import { act, fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { buildErrorResponse, createFakeServer } from '../../../dev/fakeServer';
import { PICKED_PHOTO } from '../../../tests/fakes/imagePicker';
import { COUPLE_ID, PARTNER_ID, USER_ID } from '../../../tests/records';
import { advanceTime, renderApp, setIsOnline } from '../../../tests/renderApp';

function buildMoment(fields) {
  return {
    id: randomUUID(),
    coupleId: COUPLE_ID,
    userId: USER_ID,
    text: 'First snow',
    photoPath: null,
    thumbnailPath: null,
    photoAspectRatio: null,
    createdAt: '2026-01-05T12:00:00Z',
    ...fields,
  };
}

/** The jar holds `moment` and 40 more on pages that are not read. */
function renderJar(moment = buildMoment()) {
  const server = createFakeServer();
  server.addRecords('moments', [moment]);
  server.setRecordDefaults('moments', buildMoment());
  server.setHandler('get', '/moments', () => {
    const results = server.listRecords('moments');
    return { data: { results, next: null, count: results.length + 40 } };
  });
  return renderApp({ server, path: 'connect/moments' });
}

async function pressTexts(...texts) {
  for (const text of texts) {
    fireEvent.press(await screen.findByText(text));
    await advanceTime(1);
  }
}

async function shakePhone(adapters) {
  await screen.findByText('Shake');
  await act(async () => adapters.motionSensor.emitShake());
  await advanceTime(1000);
}

async function startMoment(text) {
  await pressTexts('Add a moment');
  fireEvent.changeText(await screen.findByLabelText('Your moment'), text);
}

test('shaking the phone draws from the whole jar', async () => {
  const { server, adapters } = await renderJar();
  const moment = buildMoment({ text: 'Old picnic' });
  server.setHandler('get', '/moments/draw', () => ({ data: { moment } }));

  await shakePhone(adapters);

  expect(screen.getByText('Old picnic')).toBeOnTheScreen();
});

test('a failed draw request falls back to the moments that were read', async () => {
  const { server, adapters } = await renderJar();
  server.setHandler('get', '/moments/draw', () => buildErrorResponse(500, 'error'));

  await shakePhone(adapters);

  expect(screen.getByLabelText('Remember this?')).toHaveTextContent(/First snow/);
});

test('the count includes a queued moment', async () => {
  await renderJar();
  await startMoment('Picnic');
  await setIsOnline(false);

  await pressTexts('Drop it in the jar');

  expect(await screen.findByText('42 moments, kept safe')).toBeOnTheScreen();
});

test('an oversized photo is refused and the text is kept', async () => {
  const { adapters } = await renderJar();
  adapters.imagePicker.choosePhoto.mockResolvedValue({ ...PICKED_PHOTO, byteCount: 21_000_000 });
  await startMoment('Picnic');

  await pressTexts('Choose a photo');

  expect(screen.getByText(/That photo is too large/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Picnic')).toBeOnTheScreen();
});

test('a denied camera permission links to the system settings', async () => {
  const { adapters } = await renderJar();
  adapters.imagePicker.requestCameraPermission.mockResolvedValue(false);

  await pressTexts('Add a moment', 'Take a photo', 'Open settings');

  expect(adapters.system.openSettings).toHaveBeenCalled();
});

test('removing a queued photo sends the moment without an upload', async () => {
  const { server } = await renderJar();
  await startMoment('Picnic');
  await setIsOnline(false);
  await pressTexts('Choose a photo', 'Drop it in the jar', 'See all', 'Picnic', 'Edit');

  fireEvent.press(await screen.findByLabelText('Remove photo'));
  await pressTexts('Save');
  await setIsOnline(true);
  await advanceTime(100);

  const { id } = server.listRecords('moments').find(({ text }) => text === 'Picnic');
  const bodies = server.listRequests('patch', `/moments/${id}`).map(({ body }) => body);
  expect(bodies).not.toContainEqual(expect.any(FormData));
});

test('a deleted moment leaves the server after the Undo period', async () => {
  const { server } = await renderJar();

  await pressTexts('See all', 'First snow', 'Delete');
  await advanceTime(8000);

  expect(server.listRecords('moments')).toEqual([]);
});

test('a moment of the partner has no Edit button', async () => {
  await renderJar(buildMoment({ userId: PARTNER_ID }));

  await pressTexts('See all', 'First snow');

  expect(await screen.findByLabelText('From the jar')).not.toHaveTextContent(/Edit/);
});
