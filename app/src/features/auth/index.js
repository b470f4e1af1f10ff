export const OrganisationScreen = () => null;
export const signInScreens = { SignIn: () => null };
