// Every route. Each feature's index.js says which screen it shows.

export const SIGN_IN = 'SignIn';
export const SIGN_UP = 'SignUp';
export const SCAN_INVITATION = 'ScanInvitation';
export const RESET_PASSWORD = 'ResetPassword';
export const ORGANISATION = 'Organisation';

export const HOME = 'Home';
export const LEADS = 'Leads';
export const CONTACTS = 'Contacts';
export const CAPTURE_TAB = 'CaptureTab';
export const REPORTS = 'Reports';
export const MORE = 'More';

export const CAPTURE = 'Capture';
export const CARD_SCAN = 'CardScan';
export const RECORD_FORM = 'RecordForm';
export const DRAFTS = 'Drafts';
export const STACK = 'Stack';

export const PERSON_DETAIL = 'PersonDetail';
export const LOG_FOLLOW_UP = 'LogFollowUp';
export const EDIT_FOLLOW_UP = 'EditFollowUp';
export const RECENTLY_DELETED = 'RecentlyDeleted';

export const EVENTS = 'Events';
export const EVENT_DETAIL = 'EventDetail';
export const EVENT_FORM = 'EventForm';
export const EVENT_REPORT = 'EventReport';

export const TEAM = 'Team';
export const MEMBER = 'Member';
export const PROFILE = 'Profile';
export const PASSWORD = 'Password';
export const ORGANISATION_SETTINGS = 'OrganisationSettings';
export const SYNC = 'Sync';
export const LEFT_BEHIND = 'LeftBehind';
