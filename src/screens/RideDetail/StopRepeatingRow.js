import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ConfirmWriteSheet } from '../../components/sheets/ConfirmWriteSheet';
import { api } from '../../data/api';
import { useFormatters } from '../../i18n/useFormatters';

export function StopRepeatingRow({ ride: { id, nextStartAt, timeZone } }) {
  const { t } = useTranslation('weekly');
  const { formatDateTime } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon={Repeat}
        title={t('stop.action')}
        subtitle={nextStartAt && t('stop.next', { start: formatDateTime(nextStartAt, timeZone) })}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmWriteSheet
          endpoint={api.endpoints.endRideSeries}
          args={{ id }}
          title={t('stop.title')}
          message={t('stop.message')}
          confirmLabel={t('stop.confirm')}
          cancelLabel={t('stop.keep')}
          successMessage={t('stop.done')}
          isDestructive
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
