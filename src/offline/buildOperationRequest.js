import { UPLOAD_TIMEOUT_MS } from '../api/createApiClient';

function buildJsonRequest({ type, resource, recordId, body, enqueuedAt, createUrl }) {
  const recordUrl = `/${resource}/${recordId}`;
  if (type === 'create') return { method: 'post', url: createUrl ?? `/${resource}`, data: body };
  if (type === 'delete') return { method: 'delete', url: recordUrl };
  const editedAt = new Date(enqueuedAt).toISOString();
  return { method: 'patch', url: recordUrl, data: { ...body, editedAt } };
}

/** The `sendRequest` config for `operation`: multipart when it has an attachment, else JSON. */
export async function buildOperationRequest(operation, files) {
  const request = buildJsonRequest(operation);
  if (!operation.attachment) return request;

  const formData = new FormData();
  for (const [name, value] of Object.entries(request.data)) {
    if (value !== undefined) formData.append(name, String(value ?? ''));
  }
  const { fieldName, file } = operation.attachment;
  formData.append(fieldName, await files.createUploadPart(file));
  return { ...request, data: formData, timeout: UPLOAD_TIMEOUT_MS };
}
