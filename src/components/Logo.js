import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme/useTheme';
import { ROUND_STROKE } from './svgPaths';
import { Row } from './Row';
import { Text } from './Text';

const CHEVRONS_PATH = 'M2 7l6 7-6 7M11 7l6 7-6 7M20 7l6 7-6 7';

export function Logo({ size = 28 }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Row accessible role="img" aria-label={t('appName')} gap="md">
      <Svg width={size} height={size} viewBox="0 0 28 28">
        <Path {...ROUND_STROKE} d={CHEVRONS_PATH} stroke={colors.accent} strokeWidth={3.6} />
      </Svg>

      <Text variant="subheading" style={{ fontSize: size * 0.75, lineHeight: size }}>
        {t('appName')}
      </Text>
    </Row>
  );
}
