import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { BATTLE_ID, buildBattle, MIKA_ID } from '../../../test/factories/battles';
import { waitUntilStored } from '../../../test/preparePhone';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { NewBattleScreen } from './NewBattleScreen';

const FRIENDS = [{ displayName: 'Kenji' }, { userId: MIKA_ID, displayName: 'Mika' }];

function renderNewBattle({ friends = FRIENDS, pointsBalance = 50, params } = {}) {
  apiServer.respond('listFriends', { items: friends });
  return renderScreen(NewBattleScreen, { params, profile: { pointsBalance } });
}

async function pressSend() {
  await userEvent.press(await screen.findByRole('button', { name: 'Send invitation' }));
}

async function submitAndGetBody() {
  await pressSend();
  await waitFor(() => expect(apiServer.listRequests('createBattle')).toHaveLength(1));
  return apiServer.listRequests('createBattle')[0].body;
}

describe('NewBattleScreen', () => {
  it('shows the balance that will remain', async () => {
    await renderNewBattle();

    fireEvent.changeText(await screen.findByLabelText('Stake'), '35');

    expect(await screen.findByText('15 pts')).toBeOnTheScreen();
  });

  it("shows the prize by the server's multiplier", async () => {
    apiServer.respond('listBattles', { prizeMultiplier: 3 });
    await renderNewBattle();

    fireEvent.changeText(await screen.findByLabelText('Stake'), '35');

    expect(await screen.findByText('105 pts')).toBeOnTheScreen();
  });

  it('says that a win over the chosen friend would be unranked', async () => {
    apiServer.respond('previewBattle', ({ query }) => ({
      winRanking: query.opponentId === MIKA_ID ? 'unranked' : 'ranked',
    }));
    await renderNewBattle();

    await userEvent.press(await screen.findByRole('radio', { name: /Mika/ }));

    expect(await screen.findByText("A win won't count toward your rank")).toBeOnTheScreen();
  });

  it('sends the chosen friend and metric', async () => {
    await renderNewBattle();

    await userEvent.press(await screen.findByRole('radio', { name: /Mika/ }));
    await userEvent.press(screen.getByRole('tab', { name: 'Climbing' }));

    expect(await submitAndGetBody()).toMatchObject({ opponentId: MIKA_ID, metric: 'elevation' });
  });

  it('moves the last day along with a first day that passes it', async () => {
    await renderNewBattle({ params: { opponentId: MIKA_ID } });

    await userEvent.press(await screen.findByRole('button', { name: /First day/ }));
    fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date('2090-03-05T12:00+09:00'));

    expect(await submitAndGetBody()).toMatchObject({
      startAt: '2090-03-04T15:00:00.000Z',
      endAt: '2090-03-05T14:59:59.999Z',
    });
  });

  it('asks for a friend beside the field and beside the button', async () => {
    await renderNewBattle();

    await pressSend();

    expect(await screen.findAllByText('Choose a friend')).toHaveLength(2);
  });

  it('sends once the missing friend is chosen', async () => {
    await renderNewBattle();
    await pressSend();

    await userEvent.press(screen.getByRole('radio', { name: /Mika/ }));

    expect(await submitAndGetBody()).toMatchObject({ opponentId: MIKA_ID });
  });

  it("repeats a battle's terms in a rematch, within the balance", async () => {
    apiServer.respond(
      'getBattle',
      buildBattle({ metric: 'time', stake: 80, isRecordedOnly: true }),
    );
    await renderNewBattle({ params: { rematchBattleId: BATTLE_ID } });

    expect(await submitAndGetBody()).toMatchObject({
      opponentId: MIKA_ID,
      metric: 'time',
      stake: 50,
      isRecordedOnly: true,
    });
  });

  it.each([
    ['Find friends', { friends: [] }],
    ['See challenges', { pointsBalance: 0 }],
  ])('offers "%s" to a rider with %o', async (expectedAction, options) => {
    await renderNewBattle(options);

    expect(await screen.findByRole('button', { name: expectedAction })).toBeOnTheScreen();
  });
});

describe('after a lost response, with 112 points', () => {
  async function sendWithLostResponse(stake) {
    apiServer.disconnect('createBattle');
    const phone = await renderNewBattle({ pointsBalance: 112, params: { opponentId: MIKA_ID } });
    fireEvent.changeText(await screen.findByLabelText('Stake'), String(stake));
    apiServer.respond('getProfile', () => ({
      ...phone.profile,
      pointsBalance: apiServer.listRequests('createBattle').length > 0 ? 112 - stake : 112,
    }));
    await pressSend();
    await waitUntilStored(phone.adapters, 'session', `pointsBalance\\":${112 - stake},`);
    apiServer.respond('createBattle', buildBattle());
    return phone;
  }

  it.each([70, 112])('opens the battle with a stake of %i on Retry', async stake => {
    const { onNavigate } = await sendWithLostResponse(stake);

    await pressButton('Retry');

    await waitFor(() =>
      expect(onNavigate).toHaveBeenCalledWith('BattleDetail', { battleId: BATTLE_ID }),
    );
  });

  it('retries with the same Idempotency-Key', async () => {
    await sendWithLostResponse(70);

    await pressButton('Retry');

    await waitFor(() => expect(apiServer.listRequests('createBattle')).toHaveLength(2));
    const [first, second] = apiServer.listRequests('createBattle');
    expect(second.headers['idempotency-key']).toBe(first.headers['idempotency-key']);
  });

  it('keeps Retry and its Idempotency-Key after a rate-limited Retry', async () => {
    await sendWithLostResponse(70);
    apiServer.refuse('createBattle', { status: 429, message: 'Too many attempts.' });
    await pressButton('Retry');
    await waitFor(() => expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled());

    await pressButton('Retry');

    await waitFor(() => expect(apiServer.listRequests('createBattle')).toHaveLength(3));
    const [first, , third] = apiServer.listRequests('createBattle');
    expect(third.headers['idempotency-key']).toBe(first.headers['idempotency-key']);
  });

  it('locks the fields, so that changed terms cannot make a second battle', async () => {
    await sendWithLostResponse(70);
    await screen.findByRole('button', { name: 'Retry' });
    const stakeInput = screen.getByLabelText('Stake', { includeHiddenElements: true });

    await userEvent.type(stakeInput, '1');

    expect(stakeInput).toHaveDisplayValue('70');
  });
});
