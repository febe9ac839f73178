import { UPLOAD_TIMEOUT_MS } from '../../api';
import { TranscriptionsCreateResponse } from '../../api/generated/schemas';

/** Resolves to the text spoken in the stored `file`, or '' for silence. */
export async function transcribeRecording({ sendRequest, files, file, purpose }) {
  const formData = new FormData();
  formData.append('purpose', purpose);
  formData.append('audio', await files.createUploadPart(file));
  const { text } = await sendRequest({
    method: 'post',
    url: '/transcriptions',
    data: formData,
    timeout: UPLOAD_TIMEOUT_MS,
    schema: TranscriptionsCreateResponse,
  });
  return text;
}
