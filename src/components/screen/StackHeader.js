import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/dimensions';
import { Column } from '../Column';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Text } from '../Text';

export function StackHeader({ title, subtitle, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Row style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        label={t('actions.back')}
        onPress={() => navigation.goBack()}
      />
      <Column gap="none" isFlexible>
        {Boolean(title) && (
          <Text variant="cardTitle" role="heading" align="center" numberOfLines={1}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="caption" align="center" numberOfLines={title ? 1 : 2}>
            {subtitle}
          </Text>
        )}
      </Column>
      <Row justify="flex-end" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  actions: { minWidth: sizes.touchTarget },
});
