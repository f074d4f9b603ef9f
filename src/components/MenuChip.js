import { useState } from 'react';
import { Chip } from './Chip';
import { OptionSheet } from './sheets/OptionSheet';

/** A filter chip that opens its `options` in a sheet. `anyLabel` names the `value` null. */
export function MenuChip({ label, anyLabel, options, value, onChange }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const selectedOption = options.find(option => option.value === value);

  return (
    <>
      <Chip
        label={selectedOption?.label ?? label}
        isSelected={value !== null}
        hasMenu
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={label}
        options={[{ value: null, label: anyLabel }, ...options]}
        value={value}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
