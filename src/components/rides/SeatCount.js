import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../i18n/joinFacts';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';

export function SeatCount({ ride: { joinedCount, capacity, status, visibility } }) {
  const { t } = useTranslation('rides');

  const isFriendsOnly = visibility === 'friends';
  const label = joinFacts([
    isFriendsOnly && t('visibility.friends.title'),
    t('riderCount', { joinedCount, capacity }),
  ]);

  return (
    <Row gap="xs">
      <Icon icon={isFriendsOnly ? Lock : Users} size={14} color="textSecondary" />
      <Text variant="caption" aria-label={label}>
        {status === 'full' ? t('state.full') : t('seats', { joinedCount, capacity })}
      </Text>
    </Row>
  );
}
