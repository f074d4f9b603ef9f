import moment from 'moment-timezone';
import sql from 'sql-template-tag';
import { markChatRead } from '../../src/services/chat/readChat.js';
import { sendMessage } from '../../src/services/chat/sendMessage.js';

// A line is [minutes before now, speaker, text]. A speaker is the regular test login, or an index
// into the ride's other riders in joining order. The regular login has read up to its last line.
const CONVERSATIONS = {
  'Tama River to Hamura': [
    [305, 0, 'Thanks for joining, everyone. We roll out on time, so come five minutes early.'],
    [
      304,
      0,
      'The path is closed near Fuchu. We cross at Sekido Bridge and stay on the south bank.',
    ],
    [270, 1, 'Is there a coffee stop?'],
    [262, 0, 'Yes, 20 minutes at the bakery in Fussa.'],
    [190, 'regular', "Perfect. I'll bring a spare tube and a pump."],
    [24, 1, '帰りは追い風の予報です。朝は冷えそうですね。'],
    [12, 2, 'Tailwind home! See you all there.'],
  ],
  'Onekan before work': [
    [150, 'regular', 'Two laps at a steady pace. Bring lights, it will still be dark.'],
    [131, 0, "I may peel off after the first one, I've got an early meeting."],
    [128, 'regular', 'No problem at all.'],
  ],
};

function listOtherRiders(transaction, { title, userId }) {
  return transaction.queryRows(sql`
    SELECT ride_id, user_id
    FROM ride_participants
    JOIN rides ON rides.id = ride_id
    WHERE title = ${title} AND state = 'joined' AND user_id <> ${userId}
    ORDER BY joined_at
  `);
}

export async function seedChats(transaction, { riders, now }) {
  const userId = riders.find(rider => rider.key === 'regular').id;
  for (const [title, lines] of Object.entries(CONVERSATIONS)) {
    const otherRiders = await listOtherRiders(transaction, { title, userId });
    const [{ rideId }] = otherRiders;
    for (const [ageMinutes, speaker, text] of lines) {
      const sentAt = moment(now).subtract(ageMinutes, 'minutes').toDate();
      const senderId = speaker === 'regular' ? userId : otherRiders[speaker].userId;
      await sendMessage(transaction, { rideId, senderId, text, now: sentAt });
      await markChatRead(transaction, { rideId, userId: senderId, sentAt, now: sentAt });
    }
  }
}
