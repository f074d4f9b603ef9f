import Sprout from 'lucide-react-native/icons/sprout';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ListRow';
import { OnlineButton } from '../OnlineButton';
import { Sheet } from '../sheets/Sheet';
import { RangeQuestion } from './RangeQuestion';

/** `onSubmit` receives the `firstRideAnswers` parameter of Discover. */
export function FindFirstRideRow({ onSubmit }) {
  const { t } = useTranslation('firstRide');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [distanceIndex, setDistanceIndex] = useState(0);
  const [paceIndex, setPaceIndex] = useState(0);

  function submitAnswers() {
    setIsSheetVisible(false);
    onSubmit({ distanceIndex, paceIndex });
  }

  return (
    <>
      <ListRow
        icon={Sprout}
        title={t('title')}
        subtitle={t('hint')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('title')}
        footer={<OnlineButton label={t('submit')} onPress={submitAnswers} />}
        onClose={() => setIsSheetVisible(false)}
      >
        <RangeQuestion quantity="distance" value={distanceIndex} onChange={setDistanceIndex} />
        <RangeQuestion quantity="speed" value={paceIndex} onChange={setPaceIndex} />
      </Sheet>
    </>
  );
}
