import { randomUUID } from 'node:crypto';
import { findMessage } from '../../src/repositories/chatMessageRepository.js';
import { sendMessage } from '../../src/services/chat/sendMessage.js';
import { testServer } from '../support/testServer.js';
import { createRider } from './riders.js';
import { createRide } from './rides.js';

/** A ride that Kenji organises and Mika has joined. `rideFields` go to `createRide`. */
export async function createChat(rideFields) {
  const organiser = await createRider({ displayName: 'Kenji' });
  const participant = await createRider({ displayName: 'Mika' });
  const ride = await createRide({ organiser, participants: [participant], ...rideFields });
  return { ride, organiser, participant };
}

export function createMessage(sender, ride, text = 'Meet at 7') {
  const id = randomUUID();
  return testServer.database.runTransaction(async transaction => {
    await sendMessage(transaction, {
      id,
      rideId: ride.id,
      senderId: sender.id,
      text,
      now: new Date(),
    });
    return findMessage(transaction, id);
  });
}
