import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { lightColors } from '../theme/colors';

const QUIET_ZONE_MODULE_COUNT = 4;

function buildModulePath(rows) {
  return rows
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
}

/** Dark on light in both themes, because some scanners cannot read an inverted code. */
export function QrCode({ text, label, size }) {
  const { data: rows, size: moduleCount } = useMemo(
    () => encode(text, { ecc: 'M', border: QUIET_ZONE_MODULE_COUNT }),
    [text],
  );

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Rect width={moduleCount} height={moduleCount} rx={3} fill={lightColors.surface} />
        <Path d={buildModulePath(rows)} fill={lightColors.text} />
      </Svg>
    </View>
  );
}
