import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../data/api';
import { useToast } from '../../data/useToast';
import { useWrite } from '../../data/useWrite';
import { Button } from '../Button';
import { OnlineButton } from '../OnlineButton';
import { ErrorNotice } from '../states/ErrorNotice';
import { useOfflineReason } from '../states/useOfflineReason';
import { Text } from '../Text';
import { useReportSheetProps } from './useReportSheetProps';

/**
 * The props of a Sheet that blocks `rider`, whose `displayName` is optional. It offers to report
 * `subject`, an argument of `useReportSheetProps`, first.
 */
export function useBlockSheetProps({ rider, subject, onBlocked, onClose }) {
  const { t } = useTranslation('friends', { keyPrefix: 'block' });
  const { showToast } = useToast();
  const offlineReason = useOfflineReason();
  const [isReporting, setIsReporting] = useState(false);
  const [runWrite, { isLoading, error }] = useWrite(api.endpoints.blockRider, {
    onSuccess: handleBlocked,
  });
  const reportSheetProps = useReportSheetProps({
    ...subject,
    submitLabel: t('sendReport'),
    onSent: blockRider,
  });

  const textOptions = rider.displayName ? { name: rider.displayName } : { context: 'unnamed' };

  function blockRider() {
    setIsReporting(false);
    runWrite({ id: rider.userId });
  }

  function handleBlocked() {
    onClose();
    onBlocked?.();
    showToast(t('done', textOptions));
  }

  function closeReport() {
    setIsReporting(false);
    onClose();
  }

  if (isReporting) {
    return { ...reportSheetProps, onClose: closeReport };
  }
  const footer = (
    <>
      <Button
        label={t('confirm')}
        variant="danger"
        isBusy={isLoading}
        isDisabled={Boolean(offlineReason)}
        onPress={blockRider}
      />
      <OnlineButton
        label={t('alsoReport')}
        variant="dangerSubtle"
        isDisabled={isLoading}
        onPress={() => setIsReporting(true)}
      />
    </>
  );
  const children = (
    <>
      <Text color="textSecondary">{t('message')}</Text>
      <ErrorNotice error={error} />
    </>
  );
  return { title: t('title', textOptions), footer, children, onClose };
}
