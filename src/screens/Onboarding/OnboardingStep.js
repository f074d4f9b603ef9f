import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Column';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { Row } from '../../components/Row';
import { Screen } from '../../components/screen/Screen';
import { StepIndicator } from '../../components/StepIndicator';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../theme/dimensions';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';

const STEP_COUNT = 2;

export function OnboardingStep({ stepNumber, title, action, footer, onBack, children }) {
  const { t } = useTranslation('account');
  const titleVariant = useIsCompactWidth() ? 'heading' : 'title';

  const header = (
    <Row justify="space-between" style={styles.header}>
      {onBack ? (
        <IconButton icon={ChevronLeft} label={t('common:actions.back')} onPress={onBack} />
      ) : (
        <Logo size={24} />
      )}
      {action}
    </Row>
  );
  return (
    <Screen
      header={header}
      toolbar={<StepIndicator stepCount={STEP_COUNT} completedCount={stepNumber} />}
      footer={footer}
    >
      <Column gap="none">
        <Text variant="caption">{t('onboarding.step', { stepNumber, stepCount: STEP_COUNT })}</Text>
        <Text variant={titleVariant} role="heading">
          {title}
        </Text>
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});
