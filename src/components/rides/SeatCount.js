import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';

export function SeatCount({ ride: { joinedCount, capacity, status, visibility } }) {
  const { t } = useTranslation('rides');

  return (
    <Row gap="xs">
      <Icon icon={visibility === 'friends' ? Lock : Users} size={14} color="textSecondary" />
      <Text variant="caption">
        {status === 'full' ? t('state.full') : t('seats', { joinedCount, capacity })}
      </Text>
    </Row>
  );
}
