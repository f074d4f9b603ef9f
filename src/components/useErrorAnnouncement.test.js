import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useErrorAnnouncement } from './useErrorAnnouncement';

it('announces an error once, when it appears', () => {
  const { rerender } = renderHook(useErrorAnnouncement, { initialProps: undefined });

  rerender('Enter a title');
  rerender('Enter a title');

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Enter a title']]);
});
