import Camera from 'lucide-react-native/icons/camera';
import Coffee from 'lucide-react-native/icons/coffee';
import Users from 'lucide-react-native/icons/users';

/** By the `kind` of a ride's stop. */
export const STOP_ICONS = { regroup: Users, food: Coffee, sight: Camera };
