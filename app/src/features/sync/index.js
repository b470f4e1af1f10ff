export const syncScreens = {};
export const SyncBanner = () => null;
