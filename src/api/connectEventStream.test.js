import { connectEventStream } from './connectEventStream';

function openStream() {
  const sockets = [];
  const onUnauthorized = jest.fn();
  const closeStream = connectEventStream({
    baseUrl: 'https://evenkeel.test/api/v1',
    token: 'secret',
    onUnauthorized,
    openWebSocket(url) {
      sockets.push({ url, send: jest.fn(), close: jest.fn() });
      return sockets.at(-1);
    },
  });
  return { sockets, onUnauthorized, closeStream };
}

beforeEach(() => jest.useFakeTimers());

test('the token is sent in the first message, not in the URL', () => {
  const [socket] = openStream().sockets;
  socket.onopen();
  expect(socket.url).toBe('wss://evenkeel.test/api/v1/events');
  expect(socket.send).toHaveBeenCalledWith('{"token":"secret"}');
});

test('a lost connection is reopened', () => {
  const { sockets } = openStream();
  sockets[0].onclose({ code: 1006 });
  jest.advanceTimersByTime(1000);
  expect(sockets).toHaveLength(2);
});

test('close code 4401 ends the session', () => {
  const { sockets, onUnauthorized } = openStream();
  sockets[0].onclose({ code: 4401 });
  expect(onUnauthorized).toHaveBeenCalled();
});

test('closing the stream cancels a scheduled reconnect', () => {
  const { sockets, closeStream } = openStream();
  sockets[0].onclose({ code: 1006 });
  closeStream();
  jest.runAllTimers();
  expect(sockets).toHaveLength(1);
});
