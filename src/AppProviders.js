import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { ToastProvider } from './components/ToastProvider';
import { ActivityImportProvider } from './data/activityImport/ActivityImportProvider';
import { DataProvider } from './data/DataProvider';
import { PlatformAdaptersContext } from './data/PlatformAdaptersContext';
import { selectLocale } from './data/sessionSlice';
import { LocaleProvider } from './i18n/LocaleProvider';
import { ThemeProvider } from './theme/ThemeProvider';

function RiderLocaleProvider({ children }) {
  return <LocaleProvider {...useSelector(selectLocale)}>{children}</LocaleProvider>;
}

export function AppProviders({ platformAdapters, InsetsProvider = SafeAreaProvider, children }) {
  return (
    <PlatformAdaptersContext value={platformAdapters}>
      <GestureHandlerRootView>
        <InsetsProvider>
          <ThemeProvider>
            <DataProvider>
              <RiderLocaleProvider>
                <ToastProvider>
                  <ActivityImportProvider>{children}</ActivityImportProvider>
                </ToastProvider>
              </RiderLocaleProvider>
            </DataProvider>
          </ThemeProvider>
        </InsetsProvider>
      </GestureHandlerRootView>
    </PlatformAdaptersContext>
  );
}
