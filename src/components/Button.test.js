import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';

function pressButton(buttonProps) {
  const onPress = jest.fn();
  render(<Button label="Join" onPress={onPress} {...buttonProps} />);
  fireEvent.press(screen.getByRole('button', { name: 'Join' }));
  return onPress;
}

it('calls onPress when pressed', () => {
  expect(pressButton()).toHaveBeenCalledTimes(1);
});

it('ignores a press while busy', () => {
  expect(pressButton({ isBusy: true })).not.toHaveBeenCalled();
});

it('shows a disabledReason and ignores a press', () => {
  const onPress = pressButton({ disabledReason: 'This ride is full' });

  expect(screen.getByText('This ride is full')).toBeVisible();
  expect(onPress).not.toHaveBeenCalled();
});
