import { useTranslation } from 'react-i18next';
import { Alert, StyleSheet } from 'react-native';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useOpenUrl } from '../components/useOpenUrl';
import { sizes, spacing } from '../theme/dimensions';
import { mapColors } from '../theme/mapColors';

const CREDITS = [
  { text: '© Mapbox', url: 'https://www.mapbox.com/about/maps' },
  { text: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
];
const FEEDBACK_URL = 'https://apps.mapbox.com/feedback/';

/** The attribution of a non-interactive map, whose native control would receive no touches. */
export function MapboxAttribution({ colorScheme, bottom }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { label: color, land: backgroundColor } = mapColors[colorScheme];

  function showLinks() {
    const links = [...CREDITS, { text: t('mapAttribution.improve'), url: FEEDBACK_URL }];
    const buttons = [
      ...links.map(({ text, url }) => ({ text, onPress: () => openUrl(url) })),
      { text: t('actions.cancel'), style: 'cancel' },
    ];
    // Android shows only the first three buttons.
    Alert.alert(t('mapAttribution.title'), undefined, buttons, { cancelable: true });
  }

  return (
    <Touchable onPress={showLinks} style={[styles.control, { bottom }]}>
      <Text variant="caption" style={[styles.text, { color, backgroundColor }]}>
        {CREDITS.map(({ text }) => text).join(' ')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: {
    position: 'absolute',
    right: spacing.sm,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  text: { paddingHorizontal: spacing.xs, fontSize: 10 },
});
