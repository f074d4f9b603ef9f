import { useState } from 'react';
import { useController } from 'react-hook-form';
import { OptionSheet } from '../sheets/OptionSheet';
import { SearchableOptionSheet } from '../sheets/SearchableOptionSheet';
import { PickerField } from './PickerField';

export function FormSelectField({ control, name, label, options, isSearchable, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const SelectionSheet = isSearchable ? SearchableOptionSheet : OptionSheet;

  return (
    <>
      <PickerField
        label={label}
        valueText={options.find(option => option.value === field.value)?.label}
        error={fieldState.error?.message}
        onPress={() => setIsSheetVisible(true)}
        {...fieldProps}
      />
      <SelectionSheet
        isVisible={isSheetVisible}
        title={label}
        options={options}
        value={field.value ?? null}
        onSelect={field.onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
