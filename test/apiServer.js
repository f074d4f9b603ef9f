import { createApiServer } from './standIn/createApiServer';

/** Each test gets a new port, so a late request from one test cannot reach the next. */
export const apiServer = createApiServer();

beforeEach(() => apiServer.start());
afterEach(() => apiServer.stop());
