import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { JoinedRideRows } from '../../components/rideDay/JoinedRideRows';
import { Sheet } from '../../components/sheets/Sheet';
import { useFormatters } from '../../i18n/useFormatters';

export function JoinedNotice({ ride }) {
  const { t } = useTranslation('rides');
  const { formatRelativeTime } = useFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const closeSheet = () => setIsSheetVisible(false);
  const action = { label: t('rideDay:plan.open'), onPress: () => setIsSheetVisible(true) };

  return (
    <>
      <Notice
        tone="success"
        title={t('detail.joinedTitle')}
        message={t('detail.joinedMessage', { relativeTime: formatRelativeTime(ride.startAt) })}
        action={!ride.isSummary && action}
      />
      <Sheet isVisible={isSheetVisible} title={t('home:joined.title')} onClose={closeSheet}>
        <JoinedRideRows ride={ride} onClose={closeSheet} />
      </Sheet>
    </>
  );
}
