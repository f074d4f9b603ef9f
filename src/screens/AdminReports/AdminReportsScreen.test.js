import { screen, userEvent } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { renderScreen } from '../../../test/renderScreen';
import { AdminReportsScreen } from './AdminReportsScreen';

async function renderReport(fields) {
  apiServer.respond('listReports', {
    items: [
      {
        subjectType: 'message',
        content: 'Buy my wheels',
        canRemoveContent: true,
        canSuspend: true,
        ...fields,
      },
    ],
  });
  await renderScreen(AdminReportsScreen, { profile: { role: 'curator' } });
  await screen.findByText(/Buy my wheels/);
}

it.each([
  ['dismissed', 'Dismiss', 'Dismiss report'],
  ['content_removed', 'Remove', 'Remove message'],
  ['suspended', 'Suspend', 'Suspend account'],
])('resolves a report as %s after a confirmation', async (resolution, action, confirmation) => {
  await renderReport();
  apiServer.respond('listReports', { items: [] });

  await userEvent.press(screen.getByRole('button', { name: action }));
  await userEvent.press(screen.getByRole('button', { name: confirmation }));

  await screen.findByText('No open reports');
  expect(apiServer.listRequests('resolveReport')[0].body).toEqual({ resolution });
});

it('shows the reported name of a rider who has since changed it', async () => {
  await renderReport({ subjectType: 'rider', authorName: 'Kenji' });

  expect(screen.getByText('Name when reported: Buy my wheels')).toBeOnTheScreen();
});

it('offers no suspension without canSuspend', async () => {
  await renderReport({ canSuspend: false });

  expect(screen.queryByRole('button', { name: 'Suspend' })).toBeNull();
});

it('offers no name reset without canRemoveContent', async () => {
  await renderReport({ subjectType: 'rider', canRemoveContent: false });

  expect(screen.queryByRole('button', { name: 'Reset name' })).toBeNull();
});
