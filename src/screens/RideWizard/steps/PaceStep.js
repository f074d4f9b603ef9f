import { useDebounce } from 'use-debounce';
import { RowGroup } from '../../../components/RowGroup';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { useGetRideAudienceQuery } from '../../../data/api';
import { pickRidePlan } from '../../../data/rides/pickRidePlan';
import { useIsOffline } from '../../../data/useIsOffline';
import { AudienceCard } from './AudienceCard';
import { ExtrasRow } from './ExtrasRow';
import { GroupCard } from './GroupCard';
import { PaceBandCard } from './PaceBandCard';

const AUDIENCE_DEBOUNCE_MS = 200;

export function PaceStep({ wizard, heading }) {
  const isOffline = useIsOffline();
  const [settledFields] = useDebounce(wizard.fields, AUDIENCE_DEBOUNCE_MS);
  // `data` keeps the histogram on screen while the count for a moved band loads.
  const { data: audience, error } = useGetRideAudienceQuery(pickRidePlan(settledFields), {
    skip: !settledFields.routeId || isOffline,
  });

  const isUnavailable = isOffline || Boolean(error);

  return (
    <ScreenScrollView>
      {heading}
      <PaceBandCard wizard={wizard} bins={isUnavailable ? [] : audience?.bins} />
      <AudienceCard
        audience={audience}
        isUnavailable={isUnavailable}
        visibility={wizard.values.visibility}
      />
      <GroupCard wizard={wizard} />
      <RowGroup>
        <ExtrasRow wizard={wizard} />
      </RowGroup>
    </ScreenScrollView>
  );
}
