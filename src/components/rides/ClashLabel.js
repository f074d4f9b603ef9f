import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';

/** Names the joined ride that overlaps a ride. Renders nothing for a null `clash`. */
export function ClashLabel({ clash }) {
  const { t } = useTranslation('rides');

  if (!clash) {
    return null;
  }
  return (
    <Row gap="xs">
      <Icon icon={CalendarX} size={14} color="warning" />
      <Column isFlexible>
        <Text variant="caption" color="warning" numberOfLines={1}>
          {t('clash', { title: clash.title })}
        </Text>
      </Column>
    </Row>
  );
}
