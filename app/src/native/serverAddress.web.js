export const defaultServerAddress = window.location.origin;

export const openingLink = window.location.href;

/** Takes what followed the # out of the address, so that a reload or a bookmark does not repeat it. */
export const forgetOpeningLink = () =>
  window.history.replaceState(window.history.state, '', window.location.pathname);

export const refusesPlainHttp = () => window.location.protocol === 'https:';
