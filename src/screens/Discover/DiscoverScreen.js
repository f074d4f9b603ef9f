import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { CreateRideButton } from '../../components/rides/CreateRideButton';
import { TravelRadiusSheet } from '../../components/rides/TravelRadiusSheet';
import { TabScreen } from '../../components/screen/TabScreen';
import { useIsOffline } from '../../data/useIsOffline';
import { useProfile } from '../../data/useSession';
import { useToast } from '../../data/useToast';
import { RideFilterBar } from './RideFilterBar';
import { RideList } from './RideList';
import { RidePinMap } from './RidePinMap';
import { useRideSearch } from './useRideSearch';
import { ViewSwitch } from './ViewSwitch';

export function DiscoverScreen() {
  const { t } = useTranslation('rides');
  const { homeTown, areaName, countryName } = useProfile();
  const { showInfoToast } = useToast();
  const isOffline = useIsOffline();
  const search = useRideSearch();
  const [requestedView, setRequestedView] = useState('list');
  const [isChoosingRadius, setIsChoosingRadius] = useState(false);

  const view = isOffline ? 'list' : requestedView;
  const home = homeTown?.name ?? areaName ?? countryName;

  function handleMapUnavailable() {
    setRequestedView('list');
    showInfoToast(t('routes:mapFailed'));
  }

  function changeView(nextView) {
    if (nextView === 'map' && isOffline) {
      handleMapUnavailable();
    } else {
      setRequestedView(nextView);
    }
  }

  function openRadiusSheet() {
    setIsChoosingRadius(true);
  }

  const actions = (
    <>
      <ViewSwitch view={view} onChange={changeView} />
      <CreateRideButton />
    </>
  );
  const toolbar = (
    <>
      <RideFilterBar search={search} onChangeRadius={openRadiusSheet} />
      {search.isPositionUnavailable && <Notice message={t('discover.locationDenied', { home })} />}
    </>
  );
  return (
    <TabScreen
      title={t('common:tabs.discover')}
      actions={actions}
      toolbar={toolbar}
      showsMap={view === 'map'}
      isScrollable={false}
    >
      {view === 'map' ? (
        <RidePinMap search={search} onLoadError={handleMapUnavailable} />
      ) : (
        <RideList search={search} onChangeRadius={openRadiusSheet} />
      )}
      <TravelRadiusSheet isVisible={isChoosingRadius} onClose={() => setIsChoosingRadius(false)} />
    </TabScreen>
  );
}
