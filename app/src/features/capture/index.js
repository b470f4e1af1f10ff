import * as ROUTE from '../../navigation/routeNames';
import { CaptureScreen } from './screens/CaptureScreen';
import { CardScanScreen } from './screens/CardScanScreen';
import { DraftsScreen } from './screens/DraftsScreen';
import { RecordFormScreen } from './screens/RecordFormScreen';
import { StackScreen } from './screens/StackScreen';

export { announceKnownVisitors } from './knownVisitors';
export { readInBackground } from './readInBackground';
export { DraftsNotice } from './components/DraftsNotice';

export const captureScreens = {
  [ROUTE.CAPTURE]: CaptureScreen,
  [ROUTE.CARD_SCAN]: CardScanScreen,
  [ROUTE.RECORD_FORM]: RecordFormScreen,
  [ROUTE.DRAFTS]: DraftsScreen,
  [ROUTE.STACK]: StackScreen,
};
