import { randomUUID } from 'node:crypto';

export const CHAT_RIDE_ID = randomUUID();
export const KENJI_ID = randomUUID();

export function buildChatMessage(overrides) {
  return {
    id: randomUUID(),
    rideId: CHAT_RIDE_ID,
    senderId: KENJI_ID,
    senderName: 'Kenji',
    text: 'Meet at 7',
    sentAt: '2026-05-16T03:00:00.000Z',
    ...overrides,
  };
}

/** "Message 0" is the latest, and each later one is a minute older. */
export function buildChatMessages(count, overrides) {
  return Array.from({ length: count }, (_, index) => {
    const sentAt = new Date(Date.UTC(2026, 4, 16, 3, -index)).toISOString();
    return buildChatMessage({ text: `Message ${index}`, sentAt, ...overrides });
  });
}

export function buildNotification(overrides) {
  return {
    id: randomUUID(),
    kind: 'ride_invitation',
    category: 'rideInvitations',
    subjectType: 'ride',
    subjectId: randomUUID(),
    actor: null,
    title: 'Kenji invited you to Miura coast loop',
    body: 'It starts on Saturday.',
    createdAt: '2026-05-16T03:00:00.000Z',
    readAt: null,
    ...overrides,
  };
}
