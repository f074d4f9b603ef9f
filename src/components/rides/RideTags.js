import Lock from 'lucide-react-native/icons/lock';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { PillRow } from '../PillRow';
import { TAG_ICONS } from './tagIcons';

/** The organiser's tags, followed by the ride's other labels. */
export function RideTags({ ride }) {
  const { t } = useTranslation('ridePlan');

  const pills = [
    ...ride.tags.map(tag => ({ label: t(`tags.${tag}`), icon: TAG_ICONS[tag], tone: 'accent' })),
    ride.isWeekly && { label: t('weekly:chip'), icon: Repeat },
    ride.visibility === 'friends' && { label: t('rides:visibility.friends.title'), icon: Lock },
  ];

  return <PillRow pills={pills.filter(Boolean)} />;
}
