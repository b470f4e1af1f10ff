export const moreScreens = {};
export const MoreScreen = () => null;
