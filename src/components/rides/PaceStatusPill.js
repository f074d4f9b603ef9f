import Check from 'lucide-react-native/icons/check';
import Coffee from 'lucide-react-native/icons/coffee';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../StatusPill';

const APPEARANCES = {
  above_band: { tone: 'accent', icon: Coffee },
  in_band: { tone: 'success', icon: Check },
  below_band: { tone: 'warning', icon: TrendingUp },
  far_below_band: { tone: 'danger', icon: TriangleAlert },
};

/** Renders nothing for a null `paceStatus`. Other props override those of StatusPill. */
export function PaceStatusPill({ paceStatus, ...pillProps }) {
  const { t } = useTranslation('rides');

  if (!paceStatus) {
    return null;
  }
  return (
    <StatusPill label={t(`paceStatus.${paceStatus}`)} {...APPEARANCES[paceStatus]} {...pillProps} />
  );
}
