const QUEUE = { screen: 'AdminReports', login: 'curator' };

function selectTab(section) {
  return ({ page, t }) =>
    page.getByRole('tab', { name: t(`moderation:queue.${section}.tab`) }).click();
}

async function liftSuspensions({ rider: curator }) {
  const { items } = await curator.get('/v1/admin/suspended-riders');
  await Promise.all(
    items.map(({ userId }) => curator.delete(`/v1/admin/suspended-riders/${userId}`)),
  );
}

export const scenarios = [
  { ...QUEUE, name: 'open', isFullHeight: true },
  { ...QUEUE, name: 'loading', loading: ['listReports'] },
  { ...QUEUE, name: 'error', failing: ['listReports'] },
  { ...QUEUE, name: 'handled', steps: selectTab('resolved') },
  { ...QUEUE, name: 'suspended', steps: selectTab('suspended') },
  {
    ...QUEUE,
    name: 'suspend',
    steps: ({ page, t }) =>
      page
        .getByRole('button', { name: t('moderation:decisions.suspended.action') })
        .first()
        .click(),
  },
  // Last, because it empties the list of the 'suspended' scenario.
  { ...QUEUE, name: 'empty', params: liftSuspensions, steps: selectTab('suspended') },
];
