import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../components/screen/TabScreen';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useBattleInvitations } from '../../data/battles/useBattles';
import { BattlesSection } from './BattlesSection';
import { ChallengesSection } from './ChallengesSection';
import { LeaderboardSection } from './LeaderboardSection';
import { PointsPill } from './PointsPill';

const SECTIONS = {
  challenges: ChallengesSection,
  battles: BattlesSection,
  leaderboard: LeaderboardSection,
};

export function CompeteScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('battles');
  const invitations = useBattleInvitations();

  const section = params?.section ?? 'challenges';
  const Section = SECTIONS[section];
  const tabs = Object.keys(SECTIONS).map(value => ({
    value,
    label: t(`sections.${value}`),
    badgeCount: value === 'battles' ? invitations.length : 0,
  }));

  const selectSection = value => navigation.setParams({ section: value });

  return (
    <TabScreen
      title={t('common:tabs.compete')}
      actions={<PointsPill />}
      toolbar={<UnderlineTabs options={tabs} value={section} onChange={selectSection} />}
      isScrollable={false}
    >
      <Section />
    </TabScreen>
  );
}
