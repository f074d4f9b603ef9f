import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { pickChangedFields } from './pickChangedFields';

/**
 * `useForm` for a stored record. Unedited fields follow `savedValues` when the record is refetched,
 * and `pickChanges(body)` reduces the resolver's output with `pickChangedFields`.
 */
export function useEditForm({ savedValues, resolver, write, linkedFields }) {
  const form = useForm({ resolver, values: savedValues, resetOptions: { keepDirtyValues: true } });

  // A sheet stays mounted after its save, and its saved fields must follow the record again.
  useEffect(() => {
    if (write.isSuccess) {
      form.reset(form.getValues(), { keepDirtyValues: false });
    }
  }, [form, write.isSuccess]);

  function pickChanges(body) {
    return pickChangedFields(body, { values: form.getValues(), savedValues, write, linkedFields });
  }

  return { form, pickChanges };
}
