import { ensurePermission } from './ensurePermission';

test('a granted permission is not requested again', async () => {
  const requestPermission = jest.fn();
  await ensurePermission({ getPermission: async () => ({ granted: true }), requestPermission });
  expect(requestPermission).not.toHaveBeenCalled();
});

test.each([true, false])('a missing permission resolves to the answer %s', async (granted) => {
  const isGranted = await ensurePermission({
    getPermission: async () => ({ granted: false }),
    requestPermission: async () => ({ granted }),
  });
  expect(isGranted).toBe(granted);
});
