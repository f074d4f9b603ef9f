import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/pressButton';
import { advanceThrough, publishDraft, renderWizard } from '../../../test/rideWizard';

// The wizard's default start is 07:30 in Tokyo.
it.each([
  ['06:00', 90],
  ['21:00', 630],
  ['07:15', 1455],
])('publishes a weather call at %s with a lead of %i minutes', async (time, expectedMinutes) => {
  await renderWizard();
  await advanceThrough('Next: pace and group');
  await pressButton(/^Extras/);

  await pressButton('Another time');
  fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(`2030-01-18T${time}+09:00`));

  expect((await publishDraft()).weatherCallLeadMinutes).toBe(expectedMinutes);
});
