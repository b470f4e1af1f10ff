export const peopleScreens = {};
export const LeadsScreen = () => null;
export const ContactsScreen = () => null;
