import { screen } from '@testing-library/react-native';
import { BATTLE_ID } from '../../../test/factories/battles';
import { renderScreen } from '../../../test/renderScreen';
import { BattleChanges } from './BattleChanges';

describe('BattleChanges', () => {
  it('adds up several imported rides in one battle', async () => {
    const battle = { battleId: BATTLE_ID, metric: 'distance', rivalName: 'Mika', rivalValue: 60 };
    const changes = [
      { ...battle, previousValue: 10, value: 40 },
      { ...battle, previousValue: 40, value: 85 },
    ];

    await renderScreen(() => <BattleChanges changes={changes} />);

    expect(screen.getByText('+75.0 km against Mika')).toBeOnTheScreen();
    expect(screen.getByText('You lead by 25.0 km')).toBeOnTheScreen();
  });
});
