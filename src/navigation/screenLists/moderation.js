import { AdminReportsScreen } from '../../screens/AdminReports/AdminReportsScreen';

export const moderationScreens = [{ name: 'AdminReports', component: AdminReportsScreen }];
