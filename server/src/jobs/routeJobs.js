import { deleteExpiredDraftRoutes } from '../services/routes/savedRoutes.js';

export const routeJobs = [
  { name: 'deleteExpiredDraftRoutes', schedule: '50 18 * * *', run: deleteExpiredDraftRoutes },
];
