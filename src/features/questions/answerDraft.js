/**
 * An answer that is not sent yet.
 *
 * @typedef {object} AnswerDraft
 * @property {string} text The typed answer, or the transcript with the user's edits.
 * @property {boolean} keepsAudio The recording of the answer that is being edited stays.
 * @property {DraftRecording | null} recording
 *
 * @typedef {object} DraftRecording
 * @property {import('../../device/files').StoredFile} file
 * @property {boolean} isAbandoned The user left while recording, so silence is discarded.
 * @property {boolean} [isTranscribed]
 */

export function getAnswerText(answer) {
  return answer.transcript ?? answer.text;
}

/** The draft from which editing `ownAnswer` starts, or an empty one when it is null. */
export function buildInitialDraft(ownAnswer) {
  return {
    text: ownAnswer ? getAnswerText(ownAnswer) : '',
    keepsAudio: Boolean(ownAnswer?.audioPath),
    recording: null,
  };
}

export function hasAudio(draft) {
  return draft.keepsAudio || draft.recording !== null;
}

export function hasContent(draft) {
  return hasAudio(draft) || draft.text.trim() !== '';
}

/** Appends the `transcript` of `file` to the typed text, unless that file has left the draft. */
export function applyTranscript(draft, { file, transcript }) {
  if (draft?.recording?.file.name !== file.name) return draft;
  if (draft.recording.isAbandoned && !transcript) return { ...draft, recording: null };
  return {
    ...draft,
    text: [draft.text.trim(), transcript].filter(Boolean).join(' '),
    recording: { ...draft.recording, isTranscribed: true },
  };
}
