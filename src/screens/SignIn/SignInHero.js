import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../components/Column';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/dimensions';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { IslandIllustration } from './IslandIllustration';

export function SignInHero() {
  const { t } = useTranslation('account');
  const insets = useSafeAreaInsets();
  const headlineVariant = useIsCompactWidth() ? 'title' : 'display';

  return (
    <View style={[styles.hero, { paddingTop: insets.top + spacing.xl }]}>
      <IslandIllustration />
      <Column gap="sm">
        <Logo />
        <Text variant={headlineVariant} role="heading">
          {t('signIn.headline')}
        </Text>
        <Text color="textSecondary">{t('signIn.tagline')}</Text>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'flex-end', padding: spacing.xl },
});
