export const eventScreens = {};
