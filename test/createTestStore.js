import { api } from '../src/data/api';
import { createStore } from '../src/data/createStore';
import { preparePhone } from './preparePhone';

/** The app's store without React. `callApi(operationId, args)` resolves to `{data}` or `{error}`. */
export async function createTestStore(options = {}) {
  const { adapters, profile } = await preparePhone(options);
  const store = await createStore(adapters);
  const callApi = (operationId, args) =>
    store.dispatch(api.endpoints[operationId].initiate(args, { forceRefetch: true }));
  return { adapters, profile, store, callApi };
}
