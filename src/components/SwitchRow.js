import { Switch } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { ListRow } from './ListRow';

/** The whole row toggles the switch, which alone is smaller than a touch target. */
export function SwitchRow({ title, subtitle, icon, value, onChange, isDisabled = false }) {
  const { colors } = useTheme();

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      role="none"
      accessible={false}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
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
