import { canManage } from '@lead-capture/core';
import { forRole } from '../../components/forRole';
import { EventReportScreen } from './screens/EventReportScreen';

export { ReportsScreen } from './screens/ReportsScreen';

export const reportScreens = { EventReport: forRole(canManage, EventReportScreen) };
