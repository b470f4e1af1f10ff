export const captureScreens = {};
export const DraftsNotice = () => null;
