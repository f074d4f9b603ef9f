import { fireEvent, render, screen } from '@testing-library/react-native';
import '../i18n/i18n';
import { Stepper } from './Stepper';

it('adds one on Increase', () => {
  const onChange = jest.fn();
  render(<Stepper label="stake" value={45} min={1} max={50} onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Increase stake' }));

  expect(onChange).toHaveBeenCalledWith(46);
});

it('disables Decrease at the minimum', () => {
  render(<Stepper label="stake" value={1} min={1} max={50} />);

  expect(screen.getByRole('button', { name: 'Decrease stake' })).toBeDisabled();
});
