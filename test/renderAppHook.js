import { renderHook, waitFor } from '@testing-library/react-native';
import { AppProviders } from '../src/AppProviders';
import { preparePhone } from './preparePhone';

/** Renders a hook inside the app's providers, beside the optional element `sibling`. */
export async function renderAppHook(useSubject, { sibling, ...options } = {}) {
  const { appProps, ...phone } = await preparePhone(options);
  const useObservedSubject = jest.fn(useSubject);
  const { result, unmount } = renderHook(useObservedSubject, {
    wrapper: ({ children }) => (
      <AppProviders {...appProps}>
        {children}
        {sibling}
      </AppProviders>
    ),
  });
  await waitFor(() => expect(useObservedSubject).toHaveReturned());
  return { ...phone, result, unmount };
}
