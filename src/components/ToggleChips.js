import { Chip } from './Chip';

/** A chip for each `{value, label, icon}` of `options`. `onChange` receives values in their order. */
export function ToggleChips({ options, values, onChange }) {
  function toggleValue(toggledValue) {
    const isKept = value => values.includes(value) !== (value === toggledValue);
    onChange(options.map(option => option.value).filter(isKept));
  }

  return options.map(({ value, label, icon }) => (
    <Chip
      key={value}
      label={label}
      icon={icon}
      isSelected={values.includes(value)}
      onPress={() => toggleValue(value)}
    />
  ));
}
