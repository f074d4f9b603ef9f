import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { addMonths } from '../../i18n/addMonths';
import { useFormatters } from '../../i18n/useFormatters';

export function MonthSwitcher({ month, onChange }) {
  const { t } = useTranslation('challenges');
  const { formatMonth } = useFormatters();

  return (
    <Row justify="space-between">
      <IconButton
        icon={ChevronLeft}
        variant="control"
        label={t('admin.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text variant="heading" role="heading" aria-live="polite">
        {formatMonth(month)}
      </Text>
      <IconButton
        icon={ChevronRight}
        variant="control"
        label={t('admin.nextMonth')}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}
