export const defaultServerAddress = window.location.origin;
