import { CaptureScreen } from './screens/CaptureScreen';
import { CardScanScreen } from './screens/CardScanScreen';
import { DraftsScreen } from './screens/DraftsScreen';
import { RecordFormScreen } from './screens/RecordFormScreen';
import { StackScreen } from './screens/StackScreen';

export { announceKnownVisitors } from './knownVisitors';
export { readInBackground } from './readInBackground';
export { DraftsNotice } from './components/DraftsNotice';

export const captureScreens = {
  Capture: CaptureScreen,
  CardScan: CardScanScreen,
  RecordForm: RecordFormScreen,
  Drafts: DraftsScreen,
  Stack: StackScreen,
};
