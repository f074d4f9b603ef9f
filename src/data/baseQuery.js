import { isRefusal, isUnanswered, isUnavailable } from './apiErrors';
import { computeCacheKey } from './computeCacheKey';
import { requestUnanswered, selectIsOffline, serverResponded } from './connectivitySlice';
import { HOME_READS } from './homeReads';
import {
  isSavedForOffline,
  responseDiscarded,
  responseSaved,
  selectSavedResponse,
} from './offlineCacheSlice';
import { sendRequest } from './sendRequest';
import { endSession, selectLocale, selectToken } from './sessionSlice';

const SESSION_CHANGED_ERROR = { status: 401, code: 'SESSION_CHANGED', message: null };

export async function sendWithSession(request, { dispatch, getState, extra }) {
  const { url, method, params, body, idempotencyKey } = request;
  const token = selectToken(getState());
  const result = await sendRequest(extra.httpClient, {
    url,
    method,
    params,
    data: body,
    headers: {
      Authorization: token && `Bearer ${token}`,
      'Accept-Language': selectLocale(getState()).language,
      'Idempotency-Key': idempotencyKey,
    },
  });

  dispatch(isUnanswered(result.error) ? requestUnanswered() : serverResponded());
  // A late response must neither reach the next account's cache nor end its session.
  if (token !== selectToken(getState())) {
    return { error: SESSION_CHANGED_ERROR };
  }
  if (token && result.error?.status === 401) {
    await dispatch(endSession({ message: result.error.message }));
  }
  return result;
}

async function sendWrite(request, context) {
  const { idempotencyKeys } = context.extra;
  const idempotencyKey = request.args.idempotencyKey ?? idempotencyKeys.getKey(request);
  const result = await sendWithSession({ ...request, idempotencyKey }, context);
  if (result.error && !isRefusal(result.error)) {
    return { error: { ...result.error, idempotencyKey } };
  }
  idempotencyKeys.releaseKey(request.tag);
  return result;
}

function saveResponse({ endpointName, args, data }, dispatch) {
  const cacheKey = computeCacheKey({ endpointName, queryArgs: args });
  dispatch(responseSaved({ cacheKey, endpointName, args, data }));
  if (endpointName === 'getHome') {
    for (const [field, read] of Object.entries(HOME_READS)) {
      saveResponse({ ...read, data: data[field] }, dispatch);
    }
  }
}

async function readThroughOfflineCache(request, context) {
  const { dispatch, getState, endpoint: endpointName, queryCacheKey: cacheKey } = context;
  const savedResponse = selectSavedResponse(getState(), endpointName, request.args);
  if (savedResponse && selectIsOffline(getState())) {
    return { data: savedResponse.data };
  }

  const result = await sendWithSession(request, context);
  if (savedResponse && isUnanswered(result.error)) {
    return { data: savedResponse.data };
  }
  if (!result.error) {
    saveResponse({ endpointName, args: request.args, data: result.data }, dispatch);
  } else if (isUnavailable(result.error)) {
    dispatch(responseDiscarded(cacheKey));
  }
  return result;
}

/** `request` is a generated endpoint's request, with the `args` and `tag` that api.js adds. */
export function baseQuery(request, context) {
  if (context.type === 'mutation') {
    return sendWrite(request, context);
  }
  if (isSavedForOffline(context.endpoint, request.args)) {
    return readThroughOfflineCache(request, context);
  }
  return sendWithSession(request, context);
}
