import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { hasOnlyCountry } from '../../components/rides/hasOnlyCountry';
import { MissingHomeTownNotice } from '../../components/rides/MissingHomeTownNotice';
import { useProfile } from '../../data/useSession';

/** Names the origin of distances when it is a fallback for the phone's position or a home town. */
export function OriginNotice({ search }) {
  const { t } = useTranslation('rides');
  const profile = useProfile();

  if (search.position) {
    return null;
  }
  if (hasOnlyCountry(profile)) {
    return <MissingHomeTownNotice />;
  }
  const home = profile.homeTown?.name ?? profile.areaName;
  return (
    search.isPositionUnavailable && <Notice message={t('discover.locationDenied', { home })} />
  );
}
