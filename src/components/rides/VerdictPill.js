import Check from 'lucide-react-native/icons/check';
import Coffee from 'lucide-react-native/icons/coffee';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../StatusPill';

const APPEARANCES = {
  good_match: { tone: 'success', icon: Check },
  easy: { tone: 'accent', icon: Coffee },
  stretch: { tone: 'warning', icon: TrendingUp },
  too_hard: { tone: 'danger', icon: TriangleAlert },
};

/** Renders nothing for a null `verdict`. Other props override those of StatusPill. */
export function VerdictPill({ verdict, ...pillProps }) {
  const { t } = useTranslation('rides');

  if (!verdict) {
    return null;
  }
  return <StatusPill label={t(`verdict.${verdict}`)} {...APPEARANCES[verdict]} {...pillProps} />;
}
