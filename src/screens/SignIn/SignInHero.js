import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Column';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/dimensions';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { IslandIllustration } from './IslandIllustration';

export function SignInHero() {
  const { t } = useTranslation('account');
  const headlineVariant = useIsCompactWidth() ? 'title' : 'display';

  return (
    <>
      <IslandIllustration />
      <Column gap="sm" style={styles.text}>
        <Logo />
        <Text variant={headlineVariant} role="heading">
          {t('signIn.headline')}
        </Text>
        <Text color="textSecondary">{t('signIn.tagline')}</Text>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
});
