import * as ROUTE from '../../navigation/routeNames';
import { LeftBehindScreen } from './screens/LeftBehindScreen';
import { SyncScreen } from './screens/SyncScreen';

export { ConnectionNotice } from './components/ConnectionNotice';
export { LeftBehindNotice } from './components/LeftBehindNotice';
export { ProblemList } from './components/ProblemList';
export { SyncBanner } from './components/SyncBanner';
export { SyncStatusCard } from './components/SyncStatusCard';
export { useIsConnected, useServerChange } from './hooks';
export { reportUnfinished } from './reportUnfinished';
export { isUnanswered, sendChange, unlessItHappened } from './sendChange';
export { LeftBehindScreen };

export const syncScreens = { [ROUTE.SYNC]: SyncScreen, [ROUTE.LEFT_BEHIND]: LeftBehindScreen };
