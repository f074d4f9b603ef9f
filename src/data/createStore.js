import { configureStore, createListenerMiddleware, createReducer, isAnyOf } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { accountDataSlice } from './accountDataSlice';
import { api } from './api';
import { chatConnectionsSlice } from './chat/chatConnectionsSlice';
import { chatMessagesSlice } from './chat/chatMessagesSlice';
import { createChatMiddleware } from './chat/createChatMiddleware';
import { connectivitySlice } from './connectivitySlice';
import { createIdempotencyKeyRegistry } from './idempotencyKeys';
import { offlineCacheSlice } from './offlineCacheSlice';
import { pendingLinkSlice } from './pendingLinkSlice';
import { persistSlice } from './persisted/persistSlice';
import { createDraftFileMiddleware } from './rides/createDraftFileMiddleware';
import { createHttpClient } from './sendRequest';
import {
  deviceLocaleRead,
  profileReceived,
  selectProfile,
  sessionEnded,
  sessionSlice,
  sessionStarted,
} from './sessionSlice';

function createReducers({ storage, locale }) {
  return {
    [api.reducerPath]: api.reducer,
    connectivity: connectivitySlice.reducer,
    deviceLocale: createReducer(locale.getDeviceLocale(), builder =>
      builder.addCase(deviceLocaleRead, (_state, { payload }) => payload),
    ),
    session: persistSlice(sessionSlice, storage),
    accountData: persistSlice(accountDataSlice, storage),
    pendingLink: persistSlice(pendingLinkSlice, storage),
    offlineCache: persistSlice(offlineCacheSlice, storage),
    chatMessages: persistSlice(chatMessagesSlice, storage),
    chatConnections: chatConnectionsSlice.reducer,
  };
}

/**
 * Must come after `api.middleware`. A changed profile is then stored before the refetches start,
 * which read their `Accept-Language` from it.
 */
function createSessionMiddleware(fileSystem) {
  const { middleware, startListening } = createListenerMiddleware();
  startListening({
    matcher: isAnyOf(
      api.endpoints.getProfile.matchFulfilled,
      api.endpoints.updateProfile.matchFulfilled,
      api.endpoints.updatePhoto.matchFulfilled,
      api.endpoints.deletePhoto.matchFulfilled,
    ),
    effect: ({ payload: profile }, { dispatch }) => dispatch(profileReceived(profile)),
  });
  startListening({
    actionCreator: sessionEnded,
    effect: async (_action, { dispatch }) => {
      dispatch(api.util.resetApiState());
      // Picked and exported files hold personal data.
      await fileSystem.deleteTemporaryFiles();
    },
  });
  return middleware;
}

function restoreSession(store, token) {
  const profile = selectProfile(store.getState());
  if (profile) {
    // The cache is stored apart from the session. This discards it if a crash left another account's.
    store.dispatch(profileReceived(profile));
  }
  store.dispatch(token ? sessionStarted(token) : sessionEnded(null));
  const cacheEntries = store
    .getState()
    .offlineCache.responses.map(({ endpointName, args, data }) => ({
      endpointName,
      arg: args,
      value: data,
    }));
  store.dispatch(api.util.upsertQueryEntries(cacheEntries));
}

/** Resolves to the store once the session and the offline cache have been restored. */
export async function createStore({
  configuration,
  fileSystem,
  locale,
  requestCompression,
  secureStorage,
  storage,
}) {
  const extraArgument = {
    httpClient: createHttpClient(configuration.apiUrl, requestCompression),
    idempotencyKeys: createIdempotencyKeyRegistry(),
    secureStorage,
  };
  const store = configureStore({
    reducer: createReducers({ storage, locale }),
    // Both development checks traverse every cached response on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        api.middleware,
        createSessionMiddleware(fileSystem),
        createDraftFileMiddleware(fileSystem),
        createChatMiddleware(),
      ),
  });

  const [token] = await Promise.all([
    // A keychain entry becomes unreadable after a restore from backup; the rider signs in again.
    secureStorage.getToken().catch(() => null),
    new Promise(resolve => persistStore(store, null, resolve)),
  ]);
  restoreSession(store, token);
  return store;
}
