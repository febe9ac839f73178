import { fireEvent, screen } from '@testing-library/react-native';
import { buildErrorResponse, createFakeServer } from '../../../dev/fakeServer';
import { COUPLE_ID, USER_ID } from '../../../tests/records';
import { advanceTime, renderApp } from '../../../tests/renderApp';

const DATE = '2026-03-10';
const ANSWER_URL = `/questions/${DATE}/answer`;
const ANSWER_ID = '44444444-4444-4444-8444-444444444444';
const SPOKEN_ANSWER = {
  id: ANSWER_ID,
  userId: USER_ID,
  text: null,
  transcript: 'Pancakes',
  audioPath: `/answers/${ANSWER_ID}/audio`,
  audioDurationSeconds: 4,
  createdAt: '2026-03-10T12:00:00Z',
};

function buildQuestion(fields) {
  return {
    id: DATE,
    date: DATE,
    text: 'What made you smile today?',
    mood: 'everyday',
    ownAnswer: null,
    partnerAnswer: null,
    hasPartnerAnswered: false,
    partnerAnswerId: null,
    ...fields,
  };
}

function renderQuestionsTab({ ownAnswer = null } = {}) {
  const question = buildQuestion({ ownAnswer });
  const server = createFakeServer();
  server.addRecords('questions', [question]);
  server.setHandler('put', ANSWER_URL, () => ({ data: question }));
  server.setHandler('get', SPOKEN_ANSWER.audioPath, () => ({ data: new ArrayBuffer(8) }));
  server.setHandler('post', '/transcriptions', () => ({ data: { text: 'Your singing.' } }));
  return renderApp({ server, path: 'connect/questions' });
}

async function pressButtons(...labels) {
  for (const label of labels) {
    fireEvent.press(await screen.findByLabelText(label));
    await advanceTime(200);
  }
}

test('an empty answer is not sent', async () => {
  const { server } = await renderQuestionsTab();

  await pressButtons('Type it', 'Share answer');

  expect(screen.getByText('Type or say something first.')).toBeOnTheScreen();
  expect(server.listRequests('put', ANSWER_URL)).toEqual([]);
});

test('an unread answer to an earlier question is shown first', async () => {
  const lateQuestion = buildQuestion({
    id: '2026-02-01',
    date: '2026-02-01',
    text: 'What was your first job?',
    hasPartnerAnswered: true,
    partnerAnswerId: ANSWER_ID,
  });
  const server = createFakeServer();
  server.setHandler('get', '/questions', ({ params }) => ({
    data: params.cursor
      ? { results: [lateQuestion], next: null }
      : { results: [buildQuestion()], next: lateQuestion.date },
  }));
  server.addRecords('unread-items', [
    { id: ANSWER_ID, kind: 'answer', itemId: ANSWER_ID, createdAt: SPOKEN_ANSWER.createdAt },
  ]);

  await renderApp({ server, path: 'connect/questions' });
  await screen.findByText(lateQuestion.text);

  expect(screen.getAllByText(/^What .*\?$/)[0]).toHaveTextContent(lateQuestion.text);
});

test('a denied microphone falls back to typing', async () => {
  const { adapters } = await renderQuestionsTab();
  adapters.microphone.requestPermission.mockResolvedValue(false);

  await pressButtons('Say it');

  expect(await screen.findByText(/The microphone is off/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your answer')).toBeOnTheScreen();
});

test('leaving while recording keeps what was said', async () => {
  await renderQuestionsTab();

  await pressButtons('Say it', 'Close', 'Finish your answer');

  expect(await screen.findByDisplayValue('Your singing.')).toBeOnTheScreen();
});

describe('sharing a recording', () => {
  async function shareRecording() {
    await pressButtons('Say it', 'Stop recording');
    await screen.findByDisplayValue('Your singing.');
    await pressButtons('Share answer');
  }

  test('deletes the local file after the upload', async () => {
    const { adapters } = await renderQuestionsTab();

    await shareRecording();

    expect(adapters.files.deleteFile).toHaveBeenCalledTimes(1);
  });

  test('keeps the file and its transcript when the upload fails', async () => {
    const { server, adapters } = await renderQuestionsTab();
    server.setHandler('put', ANSWER_URL, () => buildErrorResponse(500, 'error'));

    await shareRecording();

    expect(screen.getByText(/That didn’t work/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Your singing.')).toBeOnTheScreen();
    expect(adapters.files.deleteFile).not.toHaveBeenCalled();
  });
});

test('editing a shared transcript keeps the audio', async () => {
  const { server } = await renderQuestionsTab({ ownAnswer: SPOKEN_ANSWER });
  await pressButtons('Edit');
  fireEvent.changeText(screen.getByLabelText('Transcript'), 'Waffles');

  await pressButtons('Save');

  const [{ body }] = server.listRequests('put', ANSWER_URL);
  expect(body).toEqual({ coupleId: COUPLE_ID, text: 'Waffles', keepsAudio: true });
});

test('resuming paused audio does not download it again', async () => {
  const { server } = await renderQuestionsTab({ ownAnswer: SPOKEN_ANSWER });

  await pressButtons('Play your answer', 'Pause your answer', 'Play your answer');

  expect(server.listRequests('get', SPOKEN_ANSWER.audioPath)).toHaveLength(1);
});

test('playback stops when another screen opens', async () => {
  const { adapters } = await renderQuestionsTab({ ownAnswer: SPOKEN_ANSWER });

  await pressButtons('Play your answer', 'Edit');

  expect(adapters.audioPlayer.releaseAudio).toHaveBeenCalledTimes(1);
});
