import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';

const VIEW_ICONS = { list: List, map: MapIcon };

export function ViewSwitch({ view, onChange }) {
  const { t } = useTranslation('rides');
  const isCompactWidth = useIsCompactWidth();

  const options = Object.keys(VIEW_ICONS).map(value => ({ value, label: t(`discover.${value}`) }));

  if (isCompactWidth) {
    const { value, label } = options.find(option => option.value !== view);
    return <IconButton icon={VIEW_ICONS[value]} label={label} onPress={() => onChange(value)} />;
  }
  return <SegmentedControl options={options} value={view} onChange={onChange} isCompact />;
}
