import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Download from 'lucide-react-native/icons/download';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { isRideOver } from '../../components/rides/isRideOver';
import { useRideCalendar } from '../../components/rides/useRideCalendar';
import { RowGroup } from '../../components/RowGroup';
import { runAfterClosing } from '../../components/sheets/runAfterClosing';
import { Sheet } from '../../components/sheets/Sheet';
import { useOfflineReason } from '../../components/states/useOfflineReason';
import { api } from '../../data/api';
import { useFileExport } from '../../data/useFileExport';
import { useLinkSharing } from './useLinkSharing';

export function ShareRideButton({ ride }) {
  const { t } = useTranslation('sharing');
  const offlineReason = useOfflineReason();
  const { shareLink, isPageLink, isCreatingPage } = useLinkSharing(ride);
  const { exportFile, isExporting } = useFileExport(api.endpoints.exportRideGpx);
  const addToCalendar = useRideCalendar(ride);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const gpxHint = t(ride.route.isOverview ? 'routes:line.overviewHint' : 'ride.gpxHint');

  const closeSheet = () => setIsSheetVisible(false);

  return (
    <>
      <IconButton
        icon={Share}
        label={t('ride.title')}
        isBusy={isCreatingPage || isExporting}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title={t('ride.title')} onClose={closeSheet}>
        <RowGroup>
          <ListRow
            icon={Link}
            title={t('ride.link')}
            subtitle={t(isPageLink ? 'ride.pageHint' : 'ride.appLinkHint')}
            onPress={() => runAfterClosing(closeSheet, shareLink)}
          />
          {!ride.route.isLineErased && (
            <ListRow
              icon={Download}
              title={t('ride.gpx')}
              subtitle={offlineReason ?? gpxHint}
              disabled={Boolean(offlineReason)}
              onPress={() => runAfterClosing(closeSheet, () => exportFile({ id: ride.id }))}
            />
          )}
          {!isRideOver(ride) && (
            <ListRow
              icon={CalendarPlus}
              title={t('calendar.add')}
              subtitle={t('calendar.hint')}
              onPress={() => runAfterClosing(closeSheet, addToCalendar)}
            />
          )}
        </RowGroup>
      </Sheet>
    </>
  );
}
