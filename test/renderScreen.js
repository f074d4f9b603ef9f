import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { AppProviders } from '../src/AppProviders';
import { Text } from '../src/components/Text';
import { navigationRef } from '../src/navigation/navigationRef';
import { preparePhone, waitForNavigator } from './preparePhone';

const Stack = createNativeStackNavigator();

function PreviousScreen() {
  return <Text>Previous screen</Text>;
}

/**
 * Renders one screen above another that reads "Previous screen". Navigation to any other screen
 * calls the returned `onNavigate(name, params)`.
 */
export async function renderScreen(Screen, { params, ...options } = {}) {
  const { appProps, ...phone } = await preparePhone(options);
  const onNavigate = jest.fn();
  render(
    <AppProviders {...appProps}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject', params }] }}
        onUnhandledAction={({ payload }) => onNavigate(payload?.name, payload?.params)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Previous" component={PreviousScreen} />
          <Stack.Screen name="Subject" component={Screen} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await waitForNavigator();
  return { ...phone, onNavigate };
}
