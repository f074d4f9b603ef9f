import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Upload from 'lucide-react-native/icons/upload';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useImportActions, useImportSummary } from '../../data/activityImport/useActivityImport';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ProgressBar } from '../charts/ProgressBar';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useImportHeading } from './useImportHeading';

function BannerContent({ summary, style }) {
  const { t } = useTranslation('fileImport');
  const styles = useStyles();
  const navigation = useNavigation();
  const { dismissImport } = useImportActions();
  const heading = useImportHeading(summary);

  const { hasEnded } = summary;

  return (
    <Row gap="none" style={[styles.banner, style]}>
      <Touchable
        style={styles.content}
        onPress={() => navigation.navigate('Import', undefined, { pop: true })}
      >
        <Icon icon={Upload} size={18} color="accent" />
        <Column gap="xs" isFlexible>
          <Text variant="label" color="accent">
            {heading}
          </Text>
          {!hasEnded && <ProgressBar label={t('title')} fraction={summary.fraction} />}
          {hasEnded && !summary.isComplete && <Text variant="caption">{t('unfinished')}</Text>}
        </Column>
        {!hasEnded && <Icon icon={ChevronRight} size={18} color="accent" />}
      </Touchable>
      {hasEnded && (
        <IconButton icon={X} variant="plain" label={t('dismiss')} onPress={dismissImport} />
      )}
    </Row>
  );
}

/** Shows an import's progress. `showsResult` keeps it in view after the import has ended. */
export function ImportBanner({ showsResult, style }) {
  const summary = useImportSummary();
  const isFocused = useIsFocused();

  if (!summary || !isFocused || (summary.hasEnded && !showsResult)) {
    return null;
  }
  return <BannerContent summary={summary} style={style} />;
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  banner: {
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
}));
