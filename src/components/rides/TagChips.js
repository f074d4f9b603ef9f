import { useTranslation } from 'react-i18next';
import { ToggleChips } from '../ToggleChips';
import { TAG_ICONS } from './tagIcons';

export function TagChips({ tags, onChange }) {
  const { t } = useTranslation('ridePlan');

  const options = Object.entries(TAG_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`tags.${value}`),
  }));

  return <ToggleChips options={options} values={tags} onChange={onChange} />;
}
