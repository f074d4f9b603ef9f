import { useNavigation } from '@react-navigation/native';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePointsBalance } from '../../data/usePointsBalance';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';

export function PointsPill() {
  const { t } = useTranslation('battles');
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatPoints } = useFormatters();
  const points = formatPoints(usePointsBalance());

  return (
    <Touchable
      aria-label={t('history.open', { points })}
      onPress={() => navigation.navigate('PointsHistory')}
      style={styles.pill}
    >
      <Icon icon={Zap} size={16} strokeWidth={2.5} color="points" />
      <Text weight="bold" color="points">
        {points}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  pill: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.heroSurface,
  },
}));
