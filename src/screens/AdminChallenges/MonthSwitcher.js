import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { addMonths } from '../../i18n/addMonths';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { HeroScope } from '../../theme/ThemeProvider';

export function MonthSwitcher({ month, onChange }) {
  const { t } = useTranslation('challenges');
  const styles = useStyles();
  const { formatMonth } = useFormatters();

  return (
    <Row style={styles.switcher}>
      <HeroScope>
        <IconButton
          icon={ChevronLeft}
          variant="control"
          label={t('admin.previousMonth')}
          onPress={() => onChange(addMonths(month, -1))}
        />
        <Text variant="cardTitle" role="heading" align="center" isFlexible aria-live="polite">
          {formatMonth(month)}
        </Text>
        <IconButton
          icon={ChevronRight}
          variant="control"
          label={t('admin.nextMonth')}
          onPress={() => onChange(addMonths(month, 1))}
        />
      </HeroScope>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  switcher: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.heroSurface,
  },
}));
