export const biometrics = {};
