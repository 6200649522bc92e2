export const enLibrary = {};
