import { isInviteCode, normalizeInviteCode, parseInviteLink } from './inviteCodes';

test.each([
  'k7m2qp',
  ' K7M 2QP ',
  'k7m–2qp',
  'Ｋ７Ｍ２ＱＰ',
  'Join me: https://evenkeel.example/join/K7M2QP\nOr enter the code K7M2QP.',
])('%j is read as the code', (text) => {
  expect(normalizeInviteCode(text)).toBe('K7M2QP');
});

test.each(['K7M2Q', 'K7M2QPA', 'K7M2Q0'])('%s is not a code', (code) => {
  expect(isInviteCode(code)).toBe(false);
});

test.each([
  'evenkeel://join/K7M2QP',
  'evenkeel:///join/k7m2qp/',
  'exp://192.0.2.1:8081/--/join/K7M2QP',
  'https://evenkeel.example/join/K7M2QP?source=chat',
])('%s is an invite link', (url) => {
  expect(parseInviteLink(url)).toBe('K7M2QP');
});

test.each([null, 'evenkeel://log', 'app.evenkeel:/oauthredirect?code=K7M2QP'])(
  '%s is not an invite link',
  (url) => {
    expect(parseInviteLink(url)).toBeNull();
  },
);
