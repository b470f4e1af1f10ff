export const defaultServerAddress = window.location.origin;

export const openingLink = window.location.href;

export const refusesPlainHttp = () => window.location.protocol === 'https:';
