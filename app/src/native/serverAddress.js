// Expo writes this variable's value into the bundle at build time.
export const defaultServerAddress = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

export const openingLink = '';
export const forgetOpeningLink = () => {};

/** The native projects allow plain HTTP in debug builds only. */
export const refusesPlainHttp = () => !__DEV__;
