import { useFormatters } from '../../i18n/useFormatters';
import { FormTextField } from './FormTextField';

/** The form value stays the typed text; a schema from fieldSchemas.js turns it into a number. */
export function FormNumberField({ quantity, suffix, isInteger = false, ...fieldProps }) {
  const { getUnitLabel } = useFormatters();

  return (
    <FormTextField
      inputMode={isInteger ? 'numeric' : 'decimal'}
      returnKeyType="done"
      autoCorrect={false}
      suffix={quantity ? getUnitLabel(quantity) : suffix}
      {...fieldProps}
    />
  );
}
