import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../SegmentedControl';

const EDITOR_MODES = ['draw', 'upload', 'activity'];

export function RouteModeTabs({ editor }) {
  const { t } = useTranslation('routeEditor');

  return (
    <SegmentedControl
      options={EDITOR_MODES.map(mode => ({ value: mode, label: t(`modes.${mode}`) }))}
      value={editor.mode}
      onChange={editor.setMode}
    />
  );
}
