import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChallengeCard } from '../../components/challenges/ChallengeCard';
import { useChallengeFormatters } from '../../components/challenges/useChallengeFormatters';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { useNavigationActions } from '../../components/useNavigationActions';
import { api } from '../../data/api';
import { CHALLENGE_KINDS, useChallenges } from '../../data/useChallenges';
import { usePagedQuery } from '../../data/usePagedQuery';
import { useProfile } from '../../data/useSession';
import { joinFacts } from '../../i18n/joinFacts';
import { useFormatters } from '../../i18n/useFormatters';
import { ProgressCardSkeleton } from './ProgressCardSkeleton';
import { SectionToolbar } from './SectionToolbar';

/** Rallies, unless the month has other challenges only. */
function selectDefaultKind(challenges) {
  const kinds = challenges.map(challenge => challenge.kind);
  return kinds.length === 0 || kinds.includes('rally') ? 'rally' : kinds[0];
}

/** The previous month's started and unfinished challenges, while `lateEntry` is set. */
function useLateChallenges(lateEntry) {
  const { items } = usePagedQuery(
    api.endpoints.listChallenges,
    { period: 'previous' },
    { skip: !lateEntry },
  );
  return items.filter(
    ({ month, progress }) =>
      month === lateEntry?.month && progress.value > 0 && !progress.completedAt,
  );
}

function LateEntryNotice({ lateEntry }) {
  const { t } = useTranslation('challenges');
  const { formatMonth } = useFormatters();
  const lastDate = useChallengeFormatters().formatLastEntryDate(lateEntry);

  return (
    <Notice
      icon={CalendarClock}
      message={t('lateEntry', { month: formatMonth(lateEntry.month), lastDate })}
    />
  );
}

function NoChallenges({ kind }) {
  const { t } = useTranslation('challenges');
  const navigation = useNavigation();
  const { importRides } = useNavigationActions();
  const { hasCuratedRoutes } = useProfile();

  if (kind === 'route' && !hasCuratedRoutes) {
    return (
      <EmptyState
        illustration="map"
        title={t('routes:unavailable.title')}
        message={t('empty.outsideJapan')}
        action={{
          label: t('routes:unavailable.changeRegion'),
          onPress: () => navigation.navigate('Settings'),
        }}
      />
    );
  }
  return (
    <EmptyState
      illustration="challenge"
      title={t(`kinds.${kind}.empty`)}
      message={t('empty.message')}
      action={importRides}
    />
  );
}

export function ChallengesSection() {
  const { t } = useTranslation('challenges');
  const { formatMonth } = useFormatters();
  const { formatDaysLeft } = useChallengeFormatters();
  const [chosenKind, setChosenKind] = useState(null);
  const query = useChallenges();
  const { daysLeft, lateEntry } = query.firstPage ?? {};
  const lateChallenges = useLateChallenges(lateEntry);

  const kind = chosenKind ?? selectDefaultKind(query.items);
  const items = [...query.items, ...lateChallenges].filter(challenge => challenge.kind === kind);
  const options = CHALLENGE_KINDS.map(value => ({ value, label: t(`kinds.${value}.tab`) }));

  const getSectionTitle = challenge =>
    joinFacts([
      formatMonth(challenge.month),
      challenge.month === lateEntry?.month ? t('stillOpen') : formatDaysLeft(daysLeft),
    ]);

  return (
    <>
      <SectionToolbar>
        <SegmentedControl options={options} value={kind} onChange={setChosenKind} />
      </SectionToolbar>
      <PagedList
        key={kind}
        testID="challenge-list"
        query={{ ...query, items }}
        header={lateEntry && <LateEntryNotice lateEntry={lateEntry} />}
        getSectionTitle={getSectionTitle}
        renderItem={({ item }) => <ChallengeCard challenge={item} />}
        skeleton={<ProgressCardSkeleton />}
        empty={<NoChallenges kind={kind} />}
      />
    </>
  );
}
