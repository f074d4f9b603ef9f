import { View } from 'react-native';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

/** A short list of choices, or a menu of actions when `value` is undefined. */
export function OptionSheet({ isVisible, title, options, value, onSelect, onClose }) {
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <View>
        {options.map(option => (
          <OptionRow
            key={option.label}
            option={option}
            selectedValue={value}
            onSelect={onSelect}
            onClose={onClose}
          />
        ))}
      </View>
    </Sheet>
  );
}
