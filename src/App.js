import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './navigation/ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ platformAdapters, InsetsProvider }) {
  return (
    <AppProviders platformAdapters={platformAdapters} InsetsProvider={InsetsProvider}>
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
