import { trigger } from 'react-native-haptic-feedback';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['triggerSuccess', 'notificationSuccess'],
  ['triggerSelection', 'selection'],
])('%s plays the %s feedback', (methodName, feedbackType) => {
  haptics[methodName]();

  expect(trigger).toHaveBeenLastCalledWith(feedbackType);
});
