import { Switch } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { ListRow } from './ListRow';

export function SwitchRow({ title, subtitle, icon, value, onChange, isDisabled = false }) {
  const { colors } = useTheme();

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          thumbColor={colors.onFill}
          trackColor={{ false: colors.muted, true: colors.accentFill }}
        />
      }
    />
  );
}
