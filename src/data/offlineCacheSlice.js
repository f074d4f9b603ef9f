import { createSlice, original } from '@reduxjs/toolkit';
import { computeCacheKey } from './computeCacheKey';
import { OFFLINE_RESPONSE_LIMITS } from './offlineOperations';
import { countStoredBytes } from './persisted/countStoredBytes';
import { profileReceived, sessionEnded } from './sessionSlice';

// The cache is one AsyncStorage entry, which Android limits to 2 MB.
const MAX_CACHE_SIZE_BYTES = 1_800_000;
const CURATED_LIST_OPERATION_IDS = ['listCuratedRoutes', 'listBookmarkedRoutes'];

/** `responses` is ordered newest first, and all of it belongs to `accountId`. */
const initialState = { accountId: null, responses: [] };

function prepareResponse(response) {
  const datedResponse = { ...response, updatedAt: Date.now() };
  return { payload: { ...datedResponse, sizeBytes: countStoredBytes(datedResponse) } };
}

/** The list of bookmarks, and the route of each. They are evicted last. */
function listPinnedResponses(responses) {
  const bookmarks = responses.find(({ endpointName }) => endpointName === 'listBookmarkedRoutes');
  const routeIds = bookmarks?.data.items.map(route => route.id) ?? [];
  return responses.filter(
    response =>
      response === bookmarks ||
      (response.endpointName === 'getRoute' && routeIds.includes(response.args.id)),
  );
}

function limitResponses(responses) {
  const pinnedResponses = listPinnedResponses(responses);
  const remainingCounts = { ...OFFLINE_RESPONSE_LIMITS };
  let remainingBytes = MAX_CACHE_SIZE_BYTES;
  const retainedResponses = new Set();
  for (const response of new Set([...pinnedResponses, ...responses])) {
    if (remainingCounts[response.endpointName] > 0 && response.sizeBytes <= remainingBytes) {
      remainingCounts[response.endpointName] -= 1;
      remainingBytes -= response.sizeBytes;
      retainedResponses.add(response);
    }
  }
  return responses.filter(response => retainedResponses.has(response));
}

function holdsCuratedRoutes({ endpointName, data }) {
  return CURATED_LIST_OPERATION_IDS.includes(endpointName) || data.curated === true;
}

function listOtherResponses(draftState, cacheKey) {
  return original(draftState).responses.filter(response => response.cacheKey !== cacheKey);
}

export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState,
  reducers: {
    responseSaved: {
      prepare: prepareResponse,
      reducer(state, { payload: response }) {
        state.responses = limitResponses([
          response,
          ...listOtherResponses(state, response.cacheKey),
        ]);
      },
    },
    responseDiscarded(state, { payload: cacheKey }) {
      state.responses = listOtherResponses(state, cacheKey);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addCase(profileReceived, (state, { payload: profile }) => {
        if (profile.id !== state.accountId) {
          state.accountId = profile.id;
          state.responses = [];
        } else if (!profile.hasCuratedRoutes) {
          state.responses = original(state).responses.filter(
            response => !holdsCuratedRoutes(response),
          );
        }
      }),
});

export const { responseSaved, responseDiscarded } = offlineCacheSlice.actions;

export function isSavedForOffline(operationId, args) {
  return operationId in OFFLINE_RESPONSE_LIMITS && !args.cursor;
}

export function selectSavedResponse(state, endpointName, queryArgs) {
  const cacheKey = computeCacheKey({ endpointName, queryArgs });
  return state.offlineCache.responses.find(response => response.cacheKey === cacheKey);
}
