import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sprout from 'lucide-react-native/icons/sprout';
import Venus from 'lucide-react-native/icons/venus';

/** By ride tag. */
export const TAG_ICONS = { no_drop: ShieldCheck, beginners: Sprout, women: Venus };
