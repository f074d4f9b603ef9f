import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useOfflineReason } from '../../components/states/useOfflineReason';
import { Text } from '../../components/Text';
import { countCharacters } from '../../i18n/countCharacters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

const COUNTER_THRESHOLD = 100;

/** Text over `maxLength` blocks sending and is not truncated, so pasted text is never lost. */
export function Composer({ maxLength, onDraftChange, onSend }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const offlineReason = useOfflineReason();
  const [draft, setDraft] = useState('');

  const text = draft.trim();
  const remainingCount = maxLength - countCharacters(text);
  const isTooLong = remainingCount < 0;

  function changeDraft(nextDraft) {
    setDraft(nextDraft);
    onDraftChange(nextDraft.trim() !== '');
  }

  function handleSend() {
    onSend(text);
    changeDraft('');
  }

  return (
    <>
      {remainingCount <= COUNTER_THRESHOLD && (
        <Text
          variant="caption"
          color={isTooLong ? 'danger' : undefined}
          aria-live="polite"
          style={styles.hint}
        >
          {t(isTooLong ? 'composer.excess' : 'composer.remaining', {
            count: Math.abs(remainingCount),
          })}
        </Text>
      )}
      {Boolean(offlineReason && draft) && (
        <Text variant="caption" style={styles.hint}>
          {offlineReason}
        </Text>
      )}
      <Row align="flex-end">
        <TextInput
          aria-label={t('composer.label')}
          placeholder={offlineReason ?? t('composer.placeholder')}
          placeholderTextColor={colors.textSecondary}
          value={draft}
          onChangeText={changeDraft}
          multiline
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          style={styles.input}
        />
        <IconButton
          icon={ArrowUp}
          variant="accent"
          label={t('composer.send')}
          isDisabled={text === '' || isTooLong || Boolean(offlineReason)}
          onPress={handleSend}
        />
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, fonts, sizes, spacing }) => ({
  hint: { paddingHorizontal: spacing.lg },
  input: {
    ...fonts.regular,
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: sizes.touchTarget / 2,
    fontSize: 16,
    color: colors.text,
    backgroundColor: colors.control,
  },
}));
