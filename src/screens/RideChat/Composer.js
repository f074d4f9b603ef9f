import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useOfflineReason } from '../../components/states/useOfflineReason';
import { Text } from '../../components/Text';
import { MAX_DRAFT_LENGTH } from '../../data/chat/chatDrafts';
import { useChatDraft } from '../../data/chat/useChatDraft';
import { countCharacters } from '../../i18n/countCharacters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

const COUNTER_THRESHOLD = 100;
// The server refuses text without a match. U+2800 is the blank braille pattern.
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Text over `maxLength` blocks sending and is not truncated, so the rider can shorten it. */
export function Composer({ ref, rideId, maxLength, isOutboxFull, onSend }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const offlineReason = useOfflineReason();
  const [draft, setDraft] = useChatDraft(rideId);

  const text = draft.trim();
  const remainingCount = maxLength - countCharacters(text);
  const isTooLong = remainingCount < 0;
  const disabledReason = offlineReason ?? (isOutboxFull ? t('composer.outboxFull') : undefined);
  const canSend = VISIBLE_CHARACTER_PATTERN.test(text) && !isTooLong && !disabledReason;

  function handleSend() {
    onSend(text);
    setDraft('');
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
      {Boolean(disabledReason && draft) && (
        <Text variant="caption" style={styles.hint}>
          {disabledReason}
        </Text>
      )}
      <Row align="flex-end">
        <TextInput
          ref={ref}
          aria-label={t('composer.label')}
          placeholder={offlineReason ?? t('composer.placeholder')}
          placeholderTextColor={colors.textSecondary}
          value={draft}
          onChangeText={setDraft}
          maxLength={MAX_DRAFT_LENGTH}
          multiline
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          style={styles.input}
        />
        <IconButton
          icon={ArrowUp}
          variant="accent"
          label={t('composer.send')}
          isDisabled={!canSend}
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
