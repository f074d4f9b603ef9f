import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CreateRideButton } from '../../components/rides/CreateRideButton';
import { TravelRadiusSheet } from '../../components/rides/TravelRadiusSheet';
import { TabScreen } from '../../components/screen/TabScreen';
import { useIsOffline } from '../../data/useIsOffline';
import { OriginNotice } from './OriginNotice';
import { useToast } from '../../data/useToast';
import { RideFilterBar } from './RideFilterBar';
import { RideList } from './RideList';
import { RidePinMap } from './RidePinMap';
import { useRideSearch } from './useRideSearch';
import { ViewSwitch } from './ViewSwitch';

export function DiscoverScreen({ route }) {
  const { t } = useTranslation('rides');
  const { showInfoToast } = useToast();
  const isOffline = useIsOffline();
  const search = useRideSearch(route.params?.firstRideAnswers);
  const [requestedView, setRequestedView] = useState('list');
  const [isChoosingRadius, setIsChoosingRadius] = useState(false);

  const view = isOffline ? 'list' : requestedView;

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
      <OriginNotice search={search} />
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
