const QUEUE = { screen: 'AdminReports', login: 'curator' };

function selectTab(section) {
  return ({ page, t }) =>
    page.getByRole('tab', { name: t(`moderation:queue.${section}.tab`) }).click();
}

export const scenarios = [
  { ...QUEUE, name: 'open', isFullHeight: true },
  { ...QUEUE, name: 'loading', loading: ['listReports'] },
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
];
