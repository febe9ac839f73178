export const platformSignIn = {};
