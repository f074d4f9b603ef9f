import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../data/useSession';
import { useFormatters } from '../../i18n/useFormatters';

/** The texts and button props of a leaderboard row. The rider's own opens their points history. */
export function useRankedRider({ rank, userId, displayName, points }) {
  const { t } = useTranslation('battles');
  const navigation = useNavigation();
  const { formatNumber, formatPoints } = useFormatters();
  const isOwn = useProfile().id === userId;

  const texts = {
    rank: formatNumber(rank),
    name: isOwn ? t('you') : displayName,
    points: formatPoints(points),
  };
  const buttonProps = {
    'aria-label': t('leaderboard.row', texts),
    onPress: () =>
      isOwn ? navigation.navigate('PointsHistory') : navigation.navigate('Rider', { userId }),
  };
  return { isOwn, texts, buttonProps };
}
