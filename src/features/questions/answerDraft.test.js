import { applyTranscript, buildInitialDraft, hasContent } from './answerDraft';

const file = { name: 'first.m4a' };

function buildSpokenDraft({ text = '', isAbandoned = false } = {}) {
  return { text, keepsAudio: false, recording: { file, isAbandoned } };
}

test('editing a spoken answer starts from its transcript and keeps its audio', () => {
  const answer = { text: null, transcript: 'Pancakes', audioPath: '/answers/1/audio' };

  expect(buildInitialDraft(answer)).toMatchObject({ text: 'Pancakes', keepsAudio: true });
});

test('whitespace is not content', () => {
  expect(hasContent({ ...buildInitialDraft(null), text: ' \n' })).toBe(false);
});

test('a recording without text is content', () => {
  expect(hasContent(buildSpokenDraft())).toBe(true);
});

test('a transcript is appended to typed text', () => {
  const draft = buildSpokenDraft({ text: 'Pancakes. ' });

  expect(applyTranscript(draft, { file, transcript: 'And you.' }).text).toBe('Pancakes. And you.');
});

test('the transcript of a replaced recording is ignored', () => {
  const draft = buildSpokenDraft();

  expect(applyTranscript(draft, { file: { name: 'older.m4a' }, transcript: 'Old' })).toBe(draft);
});

test('a transcript does not restore a draft that was sent', () => {
  expect(applyTranscript(undefined, { file, transcript: 'Late' })).toBeUndefined();
});

test('a finished recording without speech is kept', () => {
  expect(applyTranscript(buildSpokenDraft(), { file, transcript: '' }).recording.file).toBe(file);
});

test('an abandoned recording without speech is dropped', () => {
  const draft = buildSpokenDraft({ isAbandoned: true });

  expect(applyTranscript(draft, { file, transcript: '' }).recording).toBeNull();
});
