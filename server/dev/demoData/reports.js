import { randomUUID } from 'node:crypto';
import moment from 'moment-timezone';
import sql from 'sql-template-tag';
import { sendMessage } from '../../src/services/chat/sendMessage.js';
import { createReport, resolveReport } from '../../src/services/moderation/reports.js';
import { createProfileIfMissing } from '../../src/services/profile/createProfileIfMissing.js';
import { updateProfile } from '../../src/services/profile/updateProfile.js';
import { joinRide } from '../../src/services/rides/participation.js';

const RIDE_TITLE = 'Around Kasumigaura';
const SPAM_TEXT = 'Carbon wheels 70% off, today only! Message me for the link.';

async function createSpammer(transaction, { displayName, now }) {
  const { id: userId } = await createProfileIfMissing(transaction, {
    authSubject: `google:${displayName}`,
    email: null,
    language: 'en',
    now,
  });
  await updateProfile(transaction, { userId, changes: { displayName, isOnboarded: true } });
  return userId;
}

/** Three open reports, and a resolved one that suspended an account. */
export async function seedReports(transaction, { riders, now }) {
  const getRiderId = key => riders.find(rider => rider.key === key).id;
  const getPastTime = hours => moment(now).subtract(hours, 'hours').toDate();
  const submitReport = ({ userId, ageHours, ...report }) =>
    createReport(transaction, {
      userId,
      report: { reason: 'spam', comment: '', ...report },
      now: getPastTime(ageHours),
    });

  const { id: rideId, organiserId } = await transaction.queryRow(sql`
    SELECT id, organiser_id
    FROM rides
    WHERE title = ${RIDE_TITLE}
  `);
  const senderId = await createSpammer(transaction, { displayName: 'CHEAP WHEELS SALE', now });
  const messageId = randomUUID();
  await joinRide(transaction, { rideId, userId: senderId, now });
  await sendMessage(transaction, {
    id: messageId,
    rideId,
    senderId,
    text: SPAM_TEXT,
    now: getPastTime(6),
  });

  await submitReport({
    userId: organiserId,
    ageHours: 5,
    subjectType: 'message',
    subjectId: messageId,
    comment: 'Joined my ride just to post this.',
  });
  await submitReport({
    userId: getRiderId('tokyo-11'),
    ageHours: 3,
    subjectType: 'ride',
    subjectId: rideId,
    reason: 'unsafe',
    comment: 'A paceline of twelve seems a lot for a shared path.',
  });
  await submitReport({
    userId: getRiderId('tokyo-8'),
    ageHours: 1,
    subjectType: 'rider',
    subjectId: senderId,
  });

  const { id: reportId } = await submitReport({
    userId: getRiderId('tokyo-4'),
    ageHours: 50,
    subjectType: 'rider',
    subjectId: await createSpammer(transaction, { displayName: 'Earn cash from home', now }),
  });
  await resolveReport(transaction, {
    reportId,
    resolution: 'suspended',
    curatorId: getRiderId('curator'),
    now: getPastTime(48),
  });
}
