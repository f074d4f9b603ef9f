import { createSlice, original } from '@reduxjs/toolkit';
import { OFFLINE_RESPONSE_LIMITS } from './offlineOperations';
import { profileReceived, sessionEnded } from './sessionSlice';

// The cache is one AsyncStorage entry, which Android limits to 2 MB.
const MAX_CACHE_SIZE_BYTES = 1_800_000;

/** `responses` is ordered newest first, and all of it belongs to `accountId`. */
const initialState = { accountId: null, responses: [] };

function prepareResponse(response) {
  const datedResponse = { ...response, updatedAt: Date.now() };
  // redux-persist encodes each field as JSON twice.
  const storedText = JSON.stringify(JSON.stringify(datedResponse));
  return { payload: { ...datedResponse, sizeBytes: new TextEncoder().encode(storedText).length } };
}

function limitResponses(responses) {
  const retainedResponses = [];
  const remainingCounts = { ...OFFLINE_RESPONSE_LIMITS };
  let remainingBytes = MAX_CACHE_SIZE_BYTES;
  for (const response of responses) {
    if (remainingCounts[response.endpointName] > 0 && response.sizeBytes <= remainingBytes) {
      remainingCounts[response.endpointName] -= 1;
      remainingBytes -= response.sizeBytes;
      retainedResponses.push(response);
    }
  }
  return retainedResponses;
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
      .addCase(profileReceived, (state, { payload: profile }) =>
        profile.id === state.accountId ? state : { accountId: profile.id, responses: [] },
      ),
});

export const { responseSaved, responseDiscarded } = offlineCacheSlice.actions;

export function isSavedForOffline(operationId, args) {
  return operationId in OFFLINE_RESPONSE_LIMITS && !args.cursor && !args.since;
}

export function selectSavedResponse(state, cacheKey) {
  return state.offlineCache.responses.find(response => response.cacheKey === cacheKey);
}
