import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BattleCard } from '../../components/battles/BattleCard';
import { isBattleInvitation } from '../../data/battles/useBattles';
import { HomeSection } from './HomeSection';

const MAX_CARD_COUNT = 2;

export function BattleInvitationsSection({ battles }) {
  const { t } = useTranslation('battles');
  const navigation = useNavigation();

  const invitations = battles.filter(isBattleInvitation);

  return (
    <HomeSection
      title={t('invitations')}
      onSeeAll={() => navigation.navigate('Compete', { section: 'battles' })}
    >
      {invitations.slice(0, MAX_CARD_COUNT).map(battle => (
        <BattleCard key={battle.id} battle={battle} />
      ))}
    </HomeSection>
  );
}
