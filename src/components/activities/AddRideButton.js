import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { AddRideSheet } from './AddRideSheet';

/** Offers Import and manual entry, or opens Import directly when `isRecordedOnly`. */
export function AddRideButton({ isRecordedOnly }) {
  const { t } = useTranslation('activities');
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);

  const handlePress = () => (isRecordedOnly ? navigation.navigate('Import') : setIsChoosing(true));

  return (
    <>
      <Button label={t('list.add')} onPress={handlePress} />
      <AddRideSheet isVisible={isChoosing} onClose={() => setIsChoosing(false)} />
    </>
  );
}
