import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildRouteDetail } from '../../../test/factories/routes';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { AdminRouteFormScreen } from './AdminRouteFormScreen';

async function renderForm(fields, { profile, newLine } = {}) {
  const texts = { en: { name: 'Lake loop' }, ja: { name: '湖一周' } };
  const route = buildRouteDetail({ texts, isOverview: true, ...fields });
  apiServer.respond('getAdminRoute', route);
  const { adapters, onNavigate } = await renderScreen(AdminRouteFormScreen, {
    params: { routeId: route.id, newLine },
    profile,
  });
  await screen.findByDisplayValue('Lake loop');
  return { route, adapters, onNavigate };
}

async function saveForm() {
  await pressButton('Save');
  await screen.findByText('Route saved');
  return apiServer.listRequests('updateCuratedRoute')[0].body;
}

it("sends only the edited text, so that another curator's changes remain", async () => {
  const highlights = [{ distanceKm: 1, en: { name: 'Pier' }, ja: { name: '桟橋' } }];
  await renderForm({ isPublished: true, highlights });

  fireEvent.changeText(screen.getByLabelText('Name'), 'Lake circuit');

  expect(await saveForm()).toEqual({ texts: { en: { name: 'Lake circuit' } } });
});

it('sends a chosen cover', async () => {
  await renderForm({ cover: 'river' });

  await pressButton('Cover');
  await userEvent.press(screen.getByRole('radio', { name: 'Mountain road' }));

  expect(await saveForm()).toEqual({ cover: 'climb' });
});

it('sends none of the changes that a refetch brought', async () => {
  const { route, adapters } = await renderForm({ isPublished: true });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Lake circuit');
  apiServer.respond('getAdminRoute', {
    ...route,
    isPublished: false,
    texts: { en: { name: 'Lake loop' }, ja: { name: '湖めぐり' } },
    highlights: [{ distanceKm: 1, en: { name: 'Pier' }, ja: { name: '桟橋' } }],
  });

  act(() => adapters.networkStatus.emit(false));
  act(() => adapters.networkStatus.emit(true));
  await screen.findByDisplayValue('Pier');

  expect(await saveForm()).toEqual({ texts: { en: { name: 'Lake circuit' } } });
});

it('saves a line break in the tagline as a space', async () => {
  await renderForm();

  fireEvent.changeText(screen.getByLabelText('Tagline'), 'Flat.\nFast.');

  expect((await saveForm()).texts.en.tagline).toBe('Flat. Fast.');
});

it('saves a line break in a highlight as a space', async () => {
  await renderForm({ highlights: [{ distanceKm: 1, en: { name: 'Pier' }, ja: { name: '桟橋' } }] });

  fireEvent.changeText(screen.getByLabelText("What's there"), 'Coffee.\nWater.');

  expect((await saveForm()).highlights[0].en.description).toBe('Coffee. Water.');
});

it('keeps a line break in the description', async () => {
  await renderForm();

  fireEvent.changeText(screen.getByLabelText('About this route'), 'Flat.\nFast.');

  expect((await saveForm()).texts.en.description).toBe('Flat.\nFast.');
});

it('converts a published distance that is typed in miles', async () => {
  await renderForm({}, { profile: { units: 'imperial' } });

  fireEvent.changeText(screen.getByLabelText(/^Published distance/), '100');

  expect((await saveForm()).distanceKm).toBeCloseTo(160.93, 2);
});

it('leaves an unedited distance out, so that rounding to miles does not alter it', async () => {
  await renderForm({ distanceKm: 71.5 }, { profile: { units: 'imperial' } });

  expect(await saveForm()).not.toHaveProperty('distanceKm');
});

it('takes the climbing that was entered with a new line', async () => {
  const waypoints = [
    { lat: 35.6, lon: 139.7 },
    { lat: 35.7, lon: 139.7 },
  ];
  const newLine = {
    source: { waypoints, elevationGainM: 640 },
    preview: { polyline: buildRouteDetail().polyline, waypoints, isOverview: true },
  };

  await renderForm({ elevationGainM: 300 }, { newLine });

  expect((await saveForm()).elevationGainM).toBe(640);
});

it('toggles months of the best season', async () => {
  await renderForm({ bestMonths: [4, 5] });

  await userEvent.press(screen.getByText('Apr'));
  await userEvent.press(screen.getByText('Oct'));

  expect((await saveForm()).bestMonths).toEqual([5, 10]);
});

it('has no fields for the measured totals of an exact track', async () => {
  await renderForm({ isOverview: false, elevationProfile: [0, 400] });

  expect(screen.queryByLabelText(/^(Published distance|Climb\b)/)).toBeNull();
});

it('switches to the language in which a field is missing', async () => {
  await renderForm();
  await userEvent.press(screen.getByText('Add highlight'));
  fireEvent.changeText(screen.getByLabelText('Place'), 'Bakery');

  await pressButton('Save');

  expect(await screen.findByDisplayValue('湖一周')).toBeOnTheScreen();
});

it('stays in the open language when a field is missing in both', async () => {
  await renderForm();
  await userEvent.press(screen.getByRole('tab', { name: 'Japanese' }));
  await pressButton('Add highlight');

  await pressButton('Save');

  await screen.findByText(/^Check the marked fields/);
  expect(screen.getByRole('tab', { name: 'Japanese' })).toBeSelected();
});

it('asks before an edit is discarded', async () => {
  await renderForm();
  fireEvent.changeText(screen.getByLabelText('Tagline'), 'Flat and fast.');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('disables Save for a new route without a line', async () => {
  await renderScreen(AdminRouteFormScreen);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

describe('a highlight on a 70 km route', () => {
  function renderHighlight(distanceKm, profile) {
    const highlights = [{ distanceKm, en: { name: 'Pier' }, ja: { name: '桟橋' } }];
    return renderForm({ isOverview: false, distanceKm: 70, highlights }, { profile });
  }

  it('is refused at 71 km', async () => {
    await renderHighlight(60);
    fireEvent.changeText(screen.getByLabelText(/^Distance from the start/), '71');

    await pressButton('Save');

    expect(await screen.findByText('That is past the end of the route.')).toBeOnTheScreen();
  });

  it('is saved at the end, although miles round it up', async () => {
    await renderHighlight(70, { units: 'imperial' });

    fireEvent.changeText(screen.getByLabelText('Place'), 'Old pier');

    expect((await saveForm()).highlights).toHaveLength(1);
  });
});

it('asks for the trace of an overview with the published distance as typed', async () => {
  const { route, onNavigate } = await renderForm();
  fireEvent.changeText(screen.getByLabelText(/^Published distance/), '75');

  await pressButton('Make it an exact track');

  expect(onNavigate.mock.lastCall[1].trace).toEqual({ routeId: route.id, distanceKm: 75 });
});

describe('the checked mark', () => {
  const [LINE_HASH, NEW_LINE_HASH] = ['a', 'b'].map(digit => digit.repeat(32));

  /** Sets the mark in the form, and then replaces the line on the server. */
  async function markReplacedLine() {
    const { route, adapters } = await renderForm({ checkedAt: null, lineHash: LINE_HASH });
    await userEvent.press(screen.getByText('Checked'));
    apiServer.respond('getAdminRoute', { ...route, isOverview: false, lineHash: NEW_LINE_HASH });
    return adapters;
  }

  it('is sent for the line that the form opened with, also after a refetch', async () => {
    const { networkStatus } = await markReplacedLine();

    act(() => networkStatus.emit(false));
    act(() => networkStatus.emit(true));
    await screen.findByText('Exact track');

    expect(await saveForm()).toEqual({ isChecked: true, expectedLineHash: LINE_HASH });
  });

  it('is sent for the new line once the curator has been told of it', async () => {
    await markReplacedLine();
    apiServer.refuse('updateCuratedRoute', { status: 409, code: 'ROUTE_LINE_CHANGED' });
    await pressButton('Save');
    await screen.findByText('Exact track');
    apiServer.respond('updateCuratedRoute', {});

    await saveForm();

    const [, { body }] = apiServer.listRequests('updateCuratedRoute');
    expect(body.expectedLineHash).toBe(NEW_LINE_HASH);
  });
});

describe('a checked route with a new trace of 10 km', () => {
  function renderTrace(fields) {
    const newLine = { preview: { polyline: buildRouteDetail().polyline, distanceKm: 10 } };
    return renderForm({ checkedAt: '2020-05-06T03:00:00.000Z', ...fields }, { newLine });
  }

  it('is saved as unchecked', async () => {
    await renderTrace();

    expect(await saveForm()).toMatchObject({ shouldTrace: true, isChecked: false });
  });

  it('can be checked again in the same save', async () => {
    await renderTrace();

    await userEvent.press(screen.getByText('Checked'));

    expect((await saveForm()).isChecked).toBe(true);
  });

  it('leaves a highlight at 12 km for the server to measure', async () => {
    await renderTrace({
      highlights: [{ distanceKm: 12, en: { name: 'Pier' }, ja: { name: '桟橋' } }],
    });

    expect(await saveForm()).not.toHaveProperty('highlights');
  });

  it('drops the trace when the stored route has become an exact track', async () => {
    await renderTrace({ isOverview: false });

    expect(await saveForm()).not.toHaveProperty('shouldTrace');
  });
});
