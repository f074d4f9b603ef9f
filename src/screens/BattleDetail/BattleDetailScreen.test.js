import { act, screen } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { BATTLE_ID, buildBattle, INVITATION_FIELDS } from '../../../test/factories/battles';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { moment } from '../../i18n/moment';
import { BattleDetailScreen } from './BattleDetailScreen';

function renderBattle(fields, profile) {
  apiServer.respond('getBattle', buildBattle(fields));
  return renderScreen(BattleDetailScreen, { params: { battleId: BATTLE_ID }, profile });
}

describe('BattleDetailScreen', () => {
  it.each([
    ['You lead by 19.4 km', {}],
    ['You trail by 1 h 30 min', { metric: 'time', ownValue: 1800, rivalValue: 7200 }],
    ['Neck and neck', { ownValue: 61 }],
    ['You won by a whisker', { status: 'finished', outcome: 'won', ownValue: 61.02 }],
    ['Not answered in time', { status: 'cancelled', outcome: 'expired', rivalValue: null }],
    ['Only your total is shown', { isRivalHidden: true, rivalName: null, rivalValue: null }],
  ])('describes the standing as "%s"', async (expectedText, fields) => {
    await renderBattle(fields);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("shows no initial in a hidden rival's avatar", async () => {
    await renderBattle({ isRivalHidden: true, rivalName: null, rivalValue: null });

    await screen.findByText('Hidden rider');
    expect(screen.queryByText('H', { includeHiddenElements: true })).toBeNull();
  });

  it("shows the lead in the rider's units", async () => {
    await renderBattle({}, { units: 'imperial' });

    expect(await screen.findByText('You lead by 12.1 mi')).toBeOnTheScreen();
  });

  it("shows the rival's manually entered share", async () => {
    await renderBattle({ rivalManualValue: 30.5 });

    expect(await screen.findByText('30.5 km (50%)')).toBeOnTheScreen();
  });

  it('shows "Recorded rides only" before Accept', async () => {
    await renderBattle({ ...INVITATION_FIELDS, isRecordedOnly: true });

    expect(await screen.findByText('Recorded rides only')).toBeOnTheScreen();
  });

  it('disables Accept and names the shortfall', async () => {
    await renderBattle({ ...INVITATION_FIELDS, shortfall: 12 });

    expect(await screen.findByRole('button', { name: 'Accept' })).toBeDisabled();
    expect(screen.getByText('You need 12 pts more to accept')).toBeOnTheScreen();
  });

  it('points an invitee with a shortfall to the challenges', async () => {
    await renderBattle({ ...INVITATION_FIELDS, shortfall: 12 });

    expect(await screen.findByRole('button', { name: 'See challenges' })).toBeOnTheScreen();
  });

  it("gives a period from another time zone in the phone's", async () => {
    await renderBattle({
      timeZone: 'America/Los_Angeles',
      startAt: '2025-01-08T08:00:00.000Z',
      endAt: '2025-01-09T07:59:59.999Z',
    });

    expect(await screen.findByText(/^Wed 8 Jan.*17:00 to Thu 9 Jan.*16:59$/)).toBeOnTheScreen();
  });

  it("gives the start of a battle from another time zone as the reader's day", async () => {
    await renderBattle({ timeZone: 'America/Los_Angeles', startAt: '2090-01-06T16:00:00-08:00' });

    expect(await screen.findByText('Starts Sat 7 Jan 2090')).toBeOnTheScreen();
  });

  it.each([
    [71.99, 'Expires in 3 days'],
    [50, 'Expires in 2 days'],
    [47.5, 'Expires in 47 hours'],
  ])('describes %d hours to answer as "%s"', async (hours, expectedText) => {
    const expiresAt = moment().add(hours, 'hours').toISOString();
    await renderBattle({ ...INVITATION_FIELDS, expiresAt });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['unranked', "A win won't count toward your rank"],
    ['uncertain', 'A win may not count toward your rank'],
  ])('says before Accept that a win is %s', async (winRanking, expectedText) => {
    await renderBattle({ ...INVITATION_FIELDS, winRanking });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('does not offer to add a ride before the period begins', async () => {
    await renderBattle({ startAt: moment().add(1, 'day').toISOString() });
    await screen.findByText(/^Starts /);

    expect(screen.queryByRole('button', { name: 'Add a ride' })).toBeNull();
  });

  it('disables both answers while offline', async () => {
    const { adapters } = await renderBattle({ ...INVITATION_FIELDS, canAccept: true });
    await screen.findByRole('button', { name: 'Accept', disabled: false });

    act(() => adapters.networkStatus.emit(false));

    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
  });

  it("shows the server's message when cancelling is refused", async () => {
    apiServer.refuse('cancelBattle', { code: 'BATTLE_NOT_PENDING', message: 'Already accepted.' });
    await renderBattle({ status: 'pending', rivalValue: null, canCancel: true });

    await pressButton('Cancel battle');
    await pressButton('Yes, cancel it');

    expect(await screen.findByText('Already accepted.')).toBeOnTheScreen();
  });

  it('hides a loaded battle once the server answers 404', async () => {
    const { adapters } = await renderBattle();
    await screen.findByText('You lead by 19.4 km');
    apiServer.refuse('getBattle', { status: 404, message: 'Battle not found.' });

    act(() => adapters.networkStatus.emit(false));
    act(() => adapters.networkStatus.emit(true));

    expect(await screen.findByText('Battle not found.')).toBeOnTheScreen();
  });

  it('offers Close for a battle that does not exist', async () => {
    apiServer.refuse('getBattle', { status: 404, message: 'Not found.' });
    await renderScreen(BattleDetailScreen, { params: { battleId: BATTLE_ID } });

    await pressButton('Close');

    expect(await screen.findByText('Previous screen')).toBeOnTheScreen();
  });

  it('goes straight to Import when only recorded rides count', async () => {
    const { onNavigate } = await renderBattle({ isRecordedOnly: true });

    await pressButton('Add a ride');

    expect(onNavigate).toHaveBeenCalledWith('Import', undefined);
  });

  it('offers a rematch after the result', async () => {
    const { onNavigate } = await renderBattle({
      status: 'finished',
      outcome: 'won',
      canRematch: true,
    });

    await pressButton('Rematch');

    expect(onNavigate).toHaveBeenCalledWith('NewBattle', { rematchBattleId: BATTLE_ID });
  });
});
