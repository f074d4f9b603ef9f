import Bike from 'lucide-react-native/icons/bike';
import Mountain from 'lucide-react-native/icons/mountain';
import Timer from 'lucide-react-native/icons/timer';

export const METRIC_ICONS = { distance: Bike, elevation: Mountain, time: Timer };
