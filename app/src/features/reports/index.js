import { canManage } from '@lead-capture/core';
import { forRole } from '../../components/forRole';
import * as ROUTE from '../../navigation/routeNames';
import { EventReportScreen } from './screens/EventReportScreen';

export { PipelineScreen } from './screens/PipelineScreen';

export const reportScreens = { [ROUTE.EVENT_REPORT]: forRole(canManage, EventReportScreen) };
