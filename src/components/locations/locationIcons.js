import Building2 from 'lucide-react-native/icons/building-2';
import Coffee from 'lucide-react-native/icons/coffee';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import Signpost from 'lucide-react-native/icons/signpost';
import Store from 'lucide-react-native/icons/store';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';
import Waves from 'lucide-react-native/icons/waves';

/** By a Location's `kind`. */
export const LOCATION_ICONS = {
  address: House,
  bridge: Waves,
  cafe: Coffee,
  convenience_store: Store,
  landmark: Landmark,
  neighbourhood: MapPin,
  park: Trees,
  pass: Mountain,
  roadside_station: Signpost,
  station: TrainFront,
  town: Building2,
};
