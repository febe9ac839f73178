import { resolveServerUrl } from './resolveServerUrl';

test('a development build uses the computer that serves its bundle', () => {
  expect(resolveServerUrl({ bundlerHost: 'laptop.local:8081', isDevelopmentBuild: true })).toBe(
    'http://laptop.local:8000',
  );
});

test('a release build accepts an HTTPS address', () => {
  const options = { configuredUrl: 'https://api.example.com/', isDevelopmentBuild: false };
  expect(resolveServerUrl(options)).toBe('https://api.example.com');
});

test.each(['http://api.example.com', undefined])('a release build refuses %s', (configuredUrl) => {
  expect(() => resolveServerUrl({ configuredUrl, isDevelopmentBuild: false })).toThrow('https://');
});
