// Expo writes this variable's value into the bundle at build time.
export const defaultServerAddress = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
