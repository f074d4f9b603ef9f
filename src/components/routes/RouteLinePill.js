import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useTranslation } from 'react-i18next';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { StatusPill } from '../StatusPill';

const PILL_PROPS_BY_KIND = {
  overview: { icon: Waypoints, tone: 'accent' },
  straight: { icon: Ellipsis, tone: 'warning' },
  onRoads: { icon: Check, tone: 'success' },
  exact: { icon: Check, tone: 'success' },
};

/** Says how closely a line follows roads. */
export function RouteLinePill({ kind }) {
  const { t } = useTranslation('routes');
  const isCompact = useIsCompactWidth();

  const label = t(`line.${kind}`, { context: isCompact ? 'compact' : undefined });

  return <StatusPill {...PILL_PROPS_BY_KIND[kind]} label={label} />;
}
