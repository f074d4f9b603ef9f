import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { Notice } from '../Notice';

/** Renders nothing unless the fitness profile's pace is eased after a break. */
export function EasedPaceNotice({ profile, action }) {
  const { t } = useTranslation('activities');
  const { formatSpeed } = useFormatters();

  if (profile.speedBeforeBreakKmh === null) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={Sprout}
      title={t('fitness.easedTitle')}
      message={t('fitness.easedMessage', {
        previousSpeed: formatSpeed(profile.speedBeforeBreakKmh),
        speed: formatSpeed(profile.ftpProxySpeedKmh),
      })}
      action={action}
    />
  );
}
