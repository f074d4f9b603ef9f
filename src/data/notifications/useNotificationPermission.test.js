import { act } from '@testing-library/react-native';
import { renderAppHook } from '../../../test/renderAppHook';
import { useNotificationPermission } from './useNotificationPermission';

it.each([
  ['denied', 1],
  ['granted', 0],
])(
  'with the status "%s" on a new installation, two calls prompt %i times',
  async (status, expected) => {
    const { adapters, result } = await renderAppHook(useNotificationPermission);
    adapters.notifications.getPermissionStatus.mockResolvedValue(status);

    await act(() => result.current.requestPermissionOnce());
    await act(() => result.current.requestPermissionOnce());

    expect(adapters.notifications.requestPermission).toHaveBeenCalledTimes(expected);
  },
);
