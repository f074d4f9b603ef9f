import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TrainFront from 'lucide-react-native/icons/train-front';

/** The props of a ListRow for each part of a route's `advice` that the curator has written. */
export function buildAdviceRows(advice, t) {
  return [
    { icon: ShieldCheck, title: t('routes:detail.safetyNotes'), subtitle: advice?.safetyNotes },
    { icon: TrainFront, title: t('routes:detail.trainAccess'), subtitle: advice?.trainAccess },
  ].filter(row => row.subtitle);
}
