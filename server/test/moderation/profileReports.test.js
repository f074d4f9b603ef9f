import { describe, expect, it } from 'vitest';
import { createPhoto } from '../factories/photos.js';
import { listReports, postReport, resolveNewReport } from '../factories/reports.js';
import { createCurator, createRider } from '../factories/riders.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

async function createAuthor() {
  const author = await createRider({ displayName: 'Boris', introduction: 'Rude text' });
  return { ...author, photoId: await createPhoto(author) };
}

describe.each([
  ['rider', author => author.patch('/v1/me', { displayName: 'Other name' })],
  ['photo', author => createPhoto(author, 'blue')],
  ['introduction', author => author.patch('/v1/me', { introduction: 'Other text' })],
])('a report of subjectType %s whose content has changed', (subjectType, changeContent) => {
  async function createOutdatedReport() {
    const [author, curator] = [await createAuthor(), await createCurator()];
    const { body: report } = await postReport(curator, subjectType, author);
    await changeContent(author);
    const resolveReport = resolution =>
      curator.post(`/v1/admin/reports/${report.id}/resolve`, { resolution });
    return { author, curator, resolveReport };
  }

  it('refuses to remove the new content', async () => {
    const { resolveReport } = await createOutdatedReport();

    const response = await resolveReport('content_removed');

    expect(response.body.code).toBe('REPORTED_CONTENT_CHANGED');
  });

  it('is dismissed without closing a report of the new content', async () => {
    const { author, curator, resolveReport } = await createOutdatedReport();
    await postReport(curator, subjectType, author);

    await resolveReport('dismissed');

    expect(await listReports()).toMatchObject([{ canRemoveContent: true }]);
  });
});

it('shows a curator the reported photo after its author has removed it', async () => {
  const author = await createAuthor();
  const { body: photo } = await author.get(`/v1/photos/${author.photoId}`);
  await postReport(await createRider(), 'photo', author);

  await author.delete('/v1/me/photo');

  expect(await listReports()).toMatchObject([{ photo, canRemoveContent: false }]);
});

it.each([
  ['photo', { photoId: null, introduction: 'Rude text' }],
  ['introduction', { photoId: expect.any(String), introduction: '' }],
])('removes only the reported %s', async (subjectType, expectedFields) => {
  const author = await createAuthor();

  await resolveNewReport(await createRider(), subjectType, author, 'content_removed');

  const { body } = await author.get('/v1/me');
  expect(body).toMatchObject({ displayName: 'Boris', ...expectedFields });
});

it.each(['photo', 'introduction'])(
  'tells the author that their %s was removed',
  async subjectType => {
    const author = await createAuthor();

    await resolveNewReport(await createRider(), subjectType, author, 'content_removed');

    const { body } = await author.get('/v1/notifications');
    expect(body.items).toMatchObject([{ title: `Your ${subjectType} was removed` }]);
  },
);

it.each(['photo', 'introduction'])('answers 404 for a rider who has no %s', async subjectType => {
  const response = await postReport(await createRider(), subjectType, await createRider());

  expect(response.status).toBe(404);
});
