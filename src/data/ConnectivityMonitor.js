import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { api } from './api';
import { isUnanswered } from './apiErrors';
import {
  healthCheckUnanswered,
  networkChanged,
  selectNeedsHealthCheck,
  serverResponded,
} from './connectivitySlice';
import { usePlatformAdapters } from './PlatformAdaptersContext';
import { sendRequest } from './sendRequest';
import { useIsOffline } from './useIsOffline';

const HEALTH_CHECK_INTERVAL_MS = 5000;

function checkServerHealth() {
  return async (dispatch, _getState, { httpClient }) => {
    const { error } = await sendRequest(httpClient, {
      url: '/health',
      timeout: HEALTH_CHECK_INTERVAL_MS,
    });
    dispatch(isUnanswered(error) ? healthCheckUnanswered() : serverResponded());
  };
}

/** Tracks the network and the server, and refetches mounted queries on reconnect and foreground. */
export function ConnectivityMonitor() {
  const dispatch = useDispatch();
  const { networkStatus } = usePlatformAdapters();
  const needsHealthCheck = useSelector(selectNeedsHealthCheck);
  const isOffline = useIsOffline();

  useEffect(
    () => networkStatus.subscribe(isConnected => dispatch(networkChanged(isConnected))),
    [dispatch, networkStatus],
  );

  useEffect(() => {
    if (!needsHealthCheck) {
      return undefined;
    }
    dispatch(checkServerHealth());
    const intervalId = setInterval(() => dispatch(checkServerHealth()), HEALTH_CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [dispatch, needsHealthCheck]);

  useEffect(() => {
    dispatch(isOffline ? api.internalActions.onOffline() : api.internalActions.onOnline());
  }, [dispatch, isOffline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      const { onFocus, onFocusLost } = api.internalActions;
      dispatch(appState === 'active' ? onFocus() : onFocusLost());
    });
    return () => subscription.remove();
  }, [dispatch]);

  return null;
}
