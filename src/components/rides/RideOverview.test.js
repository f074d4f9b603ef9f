import { screen } from '@testing-library/react-native';
import { buildRide, RIDE_TIMELINE, UNSCORED_RIDE_FIELDS } from '../../../test/factories/rides';
import { renderScreen } from '../../../test/renderScreen';
import { RideOverview } from './RideOverview';

function renderOverview(fields) {
  const ride = buildRide(fields);
  return renderScreen(() => <RideOverview ride={ride} />);
}

function renderTimeline(fields) {
  return renderOverview({ timeline: { ...RIDE_TIMELINE, ...fields } });
}

describe('the timeline', () => {
  it.each([
    '7:20',
    'Meet at Zushi Station',
    'Roll out at 7:30',
    'Back at Zushi Station',
    'Between 10:55 and 11:30',
  ])('shows "%s"', async text => {
    await renderTimeline();

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("shows a stop's local time of arrival", async () => {
    await renderTimeline({ stops: [{ arrivalAt: '2030-01-19T00:35:00.000Z' }] });

    expect(screen.getByText('9:35')).toBeOnTheScreen();
  });

  it('names a finish away from the meeting point', async () => {
    await renderTimeline({ finishLabel: 'Near Misaki' });

    expect(screen.getByText('Finish near Misaki')).toBeOnTheScreen();
  });

  it('gives the date of a finish on a later day', async () => {
    await renderTimeline({ finishAt: '2030-01-19T16:00:00.000Z' });

    expect(screen.getByText(/^Sun 20 Jan/)).toBeOnTheScreen();
  });
});

it.each([
  ['No-drop', { tags: ['no_drop'] }],
  ['Friends only', { visibility: 'friends' }],
  ['Spare tube', { bring: ['spare_tube'] }],
])('shows the label "%s"', async (label, fields) => {
  await renderOverview(fields);

  expect(screen.getByText(label)).toBeOnTheScreen();
});

describe('for a rider without activities', () => {
  const effort = { pace: 'relaxed', terrain: 'flat', movingTimeS: 7190 };

  it.each(['Relaxed pace', 'Mostly flat', 'About 2 h in the saddle'])(
    'describes the effort as "%s"',
    async text => {
      await renderOverview({ ...UNSCORED_RIDE_FIELDS, effort });

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it('offers no import in a preview', async () => {
    await renderOverview(UNSCORED_RIDE_FIELDS);

    expect(screen.queryByRole('button', { name: /Import/ })).toBeNull();
  });
});
