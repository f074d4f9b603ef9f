import Plus from 'lucide-react-native/icons/plus';
import { IconButton } from '../IconButton';
import { useNavigationActions } from '../useNavigationActions';

export function CreateRideButton() {
  const { createRide } = useNavigationActions();

  return <IconButton {...createRide} icon={Plus} variant="inverse" />;
}
