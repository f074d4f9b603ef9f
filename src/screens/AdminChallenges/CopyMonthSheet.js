import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { api } from '../../data/api';
import { useToast } from '../../data/useToast';
import { useWrite } from '../../data/useWrite';
import { joinFacts } from '../../i18n/joinFacts';
import { useFormatters } from '../../i18n/useFormatters';

export function CopyMonthSheet({ title, month, onClose }) {
  const { t } = useTranslation('challenges');
  const { formatMonth } = useFormatters();
  const { showInfoToast } = useToast();
  const [copyChallenges, write] = useWrite(api.endpoints.copyChallenges, {
    onSuccess: handleCopied,
  });

  function handleCopied({ copiedCount, skippedCount }) {
    const skippedText = skippedCount > 0 && t('copy.skipped', { count: skippedCount });
    showInfoToast(joinFacts([t('copy.copied', { count: copiedCount }), skippedText]));
    onClose();
  }

  return (
    <ConfirmSheet
      isVisible
      title={title}
      message={t('copy.message', { month: formatMonth(month) })}
      confirmLabel={t('copy.confirm')}
      write={write}
      onConfirm={() => copyChallenges({ body: { month } })}
      onClose={onClose}
    />
  );
}
