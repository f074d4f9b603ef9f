import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Eraser from 'lucide-react-native/icons/eraser';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../sheets/OptionSheet';
import { appendReturnLegs, closeLoop, isClosedLoop } from './waypointEdits';

/** The actions on a whole drawing. Each option's value is the edited list of waypoints. */
export function RouteShapeMenu({ waypoints, onEdit, ...sheetProps }) {
  const { t } = useTranslation('routeEditor');

  const returnOptions = [
    {
      value: closeLoop(waypoints),
      label: t('draw.closeLoop'),
      description: t('draw.closeLoopHint'),
      icon: Repeat,
    },
    {
      value: appendReturnLegs(waypoints),
      label: t('draw.outAndBack'),
      description: t('draw.outAndBackHint'),
      icon: ArrowLeftRight,
    },
  ];
  const otherOptions = [
    {
      value: [...waypoints].reverse(),
      label: t('routes:variant.reverse'),
      description: t('draw.reverseHint'),
      icon: ArrowDownUp,
    },
    { value: [], label: t('draw.clear'), icon: Eraser, isDestructive: true },
  ];

  return (
    <OptionSheet
      title={t('draw.shape')}
      options={isClosedLoop(waypoints) ? otherOptions : [...returnOptions, ...otherOptions]}
      onSelect={onEdit}
      {...sheetProps}
    />
  );
}
