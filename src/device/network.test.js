import { fetch } from 'expo/fetch';
import { createApiClient } from '../api/createApiClient';
import { network } from './network';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

function requestExport(fetchResponse) {
  fetch.mockResolvedValue(fetchResponse);
  const { sendRequest } = createApiClient({ serverUrl: 'https://evenkeel.test', token: 'secret' });
  return sendRequest({
    method: 'post',
    url: '/me/export',
    data: { password: 'password' },
    adapter: network.streamingHttpAdapter,
  });
}

test('a streamed request has the client’s origin, token and JSON body', async () => {
  await requestExport({ ok: true, status: 200 });
  expect(fetch.mock.lastCall).toMatchObject([
    'https://evenkeel.test/api/v1/me/export',
    {
      method: 'POST',
      headers: { Authorization: 'Bearer secret', 'Content-Type': 'application/json' },
      body: '{"password":"password"}',
    },
  ]);
});

test('a streamed request resolves to the unread body', async () => {
  const body = new ReadableStream();
  expect(await requestExport({ ok: true, status: 200, body })).toBe(body);
});

test('a refused streamed request has the server’s error code', async () => {
  const text = async () => JSON.stringify({ errors: [{ code: 'wrong_password' }] });
  await expect(requestExport({ ok: false, status: 400, text })).rejects.toMatchObject({
    code: 'wrong_password',
  });
});
