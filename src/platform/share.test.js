import Share from 'react-native-share';
import { share } from './share';

// The library rejects on cancellation unless failOnCancel is false.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
  }),
}));

it('shares a file by its URI and MIME type', async () => {
  await share.shareFile({ uri: 'file:///cache/ride.ics', mimeType: 'text/calendar' });

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///cache/ride.ics',
    type: 'text/calendar',
  });
});

it('resolves when the rider cancels', async () => {
  await expect(share.shareText({ message: 'ashinami://rides/1' })).resolves.toBeUndefined();
});
