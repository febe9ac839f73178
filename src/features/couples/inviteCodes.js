export const INVITE_CODE_LENGTH = 6;

// Codes have no 0, O, 1, I or L.
const INVITE_CODE_PATTERN = /^[2-9A-HJKMNP-Z]{6}$/;
const INVITE_LINK_PATTERN = /\/join\/([\w-]+)/i;

/** Returns the code in a link such as evenkeel://join/K7M2QP, or null for any other `url`. */
export function parseInviteLink(url) {
  return INVITE_LINK_PATTERN.test(url) ? normalizeInviteCode(url) : null;
}

/** Returns the letters and digits of a typed code, or of the code in a pasted link, in uppercase. */
export function normalizeInviteCode(text) {
  const code = INVITE_LINK_PATTERN.exec(text)?.[1] ?? text;
  return code
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '');
}

export function isInviteCode(code) {
  return INVITE_CODE_PATTERN.test(code);
}
