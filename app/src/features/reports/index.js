export const reportScreens = {};
export const ReportsScreen = () => null;
