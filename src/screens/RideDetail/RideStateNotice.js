import Ban from 'lucide-react-native/icons/ban';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { JoinedNotice } from './JoinedNotice';

export function RideStateNotice({ ride }) {
  const { t } = useTranslation('rides');

  if (ride.status === 'cancelled') {
    const text = ride.cancellationReason
      ? { title: t('detail.cancelledTitle'), message: ride.cancellationReason }
      : { message: t('detail.cancelledTitle') };
    return <Notice tone="danger" icon={Ban} {...text} />;
  }
  if (ride.status === 'done' || ride.hasResult) {
    return <Notice tone="neutral" message={t('detail.done')} />;
  }
  if (ride.joinRefusalCode === 'RIDE_STARTED') {
    return <Notice message={t('detail.underWay')} />;
  }
  if (ride.participantState === 'invited') {
    const title = t('invitation.title', { name: ride.organiserName });
    return <Notice icon={Mail} title={title} message={t('invitation.message')} />;
  }
  if (ride.participantState === 'joined' && !ride.isOrganiser) {
    return <JoinedNotice ride={ride} />;
  }
  return null;
}
