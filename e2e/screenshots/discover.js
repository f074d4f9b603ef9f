const openMap = ({ page, t }) => page.getByRole('tab', { name: t('rides:discover.map') }).click();

async function panMap(context) {
  const { mouse } = context.page;
  await openMap(context);
  await context.page.locator('[data-testid=map][aria-busy=false]').last().waitFor();
  await context.page.waitForTimeout(1500);
  await mouse.move(60, 300);
  await mouse.down();
  await mouse.move(90, 340, { steps: 5 });
  await mouse.up();
}

export const scenarios = [
  { name: 'list' },
  { name: 'no-activities', login: 'new' },
  { name: 'map', steps: openMap },
  { name: 'map-moved', steps: panMap },
  {
    name: 'location-denied',
    steps: ({ page, t }) => page.getByRole('button', { name: t('rides:discover.nearMe') }).click(),
  },
  {
    name: 'date-filter',
    steps: ({ page, t }) =>
      page.getByRole('button', { name: t('rides:discover.date.title'), exact: true }).click(),
  },
  {
    name: 'no-matches',
    login: 'new',
    steps: ({ page, t }) =>
      page.getByRole('button', { name: t('rides:discover.onMyPace') }).click(),
  },
  { name: 'loading', loading: ['listRides'] },
  { name: 'error', failing: ['listRides'] },
  { name: 'offline', isOffline: true },
].map(scenario => ({ screen: 'Discover', ...scenario }));
