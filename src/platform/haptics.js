import { trigger } from 'react-native-haptic-feedback';

export const haptics = {
  triggerSuccess: () => trigger('notificationSuccess'),
  triggerSelection: () => trigger('selection'),
};
