import { createCurator } from './riders.js';

export function postReport(reporter, subjectType, subject, fields) {
  return reporter.post('/v1/reports', {
    subjectType,
    subjectId: subject.id,
    reason: 'spam',
    ...fields,
  });
}

/** Reports `subject`, and resolves to a new curator's response to resolving that report. */
export async function resolveNewReport(reporter, subjectType, subject, resolution) {
  const { body } = await postReport(reporter, subjectType, subject);
  const curator = await createCurator();
  return curator.post(`/v1/admin/reports/${body.id}/resolve`, { resolution });
}

/** The queue as a new curator sees it. */
export async function listReports(status = 'open') {
  const curator = await createCurator();
  return (await curator.get('/v1/admin/reports', { status })).body.items;
}
