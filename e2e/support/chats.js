import { openScreen } from './appControls';
import { publishRide } from './rides';

/** Publishes a ride that only its riders can see. Resolves to the parameters of RideChat. */
export async function createJoinedRide(organiser, participants, title = 'Coast road to Misaki') {
  const { id: rideId } = await publishRide(organiser, {
    title,
    meetLabel: 'Zushi Station',
    visibility: 'friends',
    inviteeIds: participants.map(rider => rider.id),
  });
  for (const rider of participants) {
    await rider.post(`/v1/rides/${rideId}/join`);
    await rider.post('/v1/notifications/read', {});
  }
  return { rideId };
}

/** Sends `texts` as `rider` without a phone, and resolves once the server has stored them. */
export async function postMessages({ apiUrl }, { rider, rideId, texts }) {
  const { openSocket } = await import('../../server/dev/openSocket.js');
  let onConfirmation;
  const socket = await openSocket(`${apiUrl}/v1/rides/${rideId}/chat`, {
    token: rider.token,
    onFrame: frame => frame.senderId === rider.id && onConfirmation(),
  });
  for (const text of texts) {
    await new Promise(resolve => {
      onConfirmation = resolve;
      socket.send(JSON.stringify({ type: 'send', rideId, text }));
    });
  }
  socket.close();
}

export async function sendMessage(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

/** Opens a long chat and scrolls up, before `sender` posts `texts`. */
export async function receiveWhileScrolledUp(backend, { page, sender, rideId, texts }) {
  const earlierTexts = Array.from({ length: 30 }, (_, index) => `Checkpoint ${index + 1}`);
  await postMessages(backend, { rider: sender, rideId, texts: earlierTexts });
  await openScreen(page, 'RideChat', { rideId });
  const list = page.getByTestId('message-list');
  await list.getByText(earlierTexts.at(-1)).waitFor();
  await list.evaluate(element => {
    element.scrollTop = 300;
    return new Promise(resolve =>
      element.addEventListener('scroll', () => requestIdleCallback(resolve)),
    );
  });
  await postMessages(backend, { rider: sender, rideId, texts });
}
