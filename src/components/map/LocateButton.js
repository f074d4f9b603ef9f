import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { useToast } from '../../data/useToast';
import { IconButton } from '../IconButton';

/** Requests the device's position on press. Other props are those of IconButton. */
export function LocateButton({ unavailableMessage, onLocate, ...buttonProps }) {
  const { geolocation } = usePlatformAdapters();
  const { showInfoToast } = useToast();
  const [isLocating, setIsLocating] = useState(false);

  async function locateRider() {
    setIsLocating(true);
    const position = await geolocation.getCurrentPosition();
    setIsLocating(false);
    if (position) {
      onLocate(position);
    } else {
      showInfoToast(unavailableMessage);
    }
  }

  return (
    <IconButton icon={LocateFixed} isBusy={isLocating} onPress={locateRider} {...buttonProps} />
  );
}
