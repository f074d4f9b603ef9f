import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { renderScreen } from '../../../test/renderScreen';
import { Button } from '../Button';
import { createNumberSchema } from './fieldSchemas';
import { FormDateTimeField } from './FormDateTimeField';
import { FormNumberField } from './FormNumberField';
import { FormSelectField } from './FormSelectField';

/** Renders a form of one field. The returned mock receives the submitted value. */
async function renderField(FormField, { schema = z.string(), ...fieldProps }) {
  const onSubmit = jest.fn();
  const resolver = zodResolver(z.object({ value: schema }));

  function FormScreen() {
    const { control, handleSubmit } = useForm({ defaultValues: { value: '' }, resolver });
    return (
      <>
        <FormField control={control} name="value" label="Field" {...fieldProps} />
        <Button label="Save" onPress={handleSubmit(({ value }) => onSubmit(value))} />
      </>
    );
  }

  await renderScreen(FormScreen);
  return onSubmit;
}

async function expectSubmission(onSubmit, expectedValue) {
  fireEvent.press(screen.getByText('Save'));
  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith(expectedValue));
}

it('submits text with a decimal comma as a number', async () => {
  const onSubmit = await renderField(FormNumberField, { schema: createNumberSchema({}) });

  fireEvent.changeText(screen.getByLabelText('Field'), '42,5');

  await expectSubmission(onSubmit, 42.5);
});

it('shows an error at the field and keeps the typed text', async () => {
  await renderField(FormNumberField, { schema: createNumberSchema({ maximum: 500 }) });

  fireEvent.changeText(screen.getByLabelText('Field'), '501');
  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText('Enter 500 or less.')).toBeVisible();
  expect(screen.getByLabelText('Field')).toHaveDisplayValue('501');
});

it('submits an option found by search', async () => {
  const options = [
    { value: 'FR', label: 'France' },
    { value: 'JP', label: 'Japan' },
  ];
  const onSubmit = await renderField(FormSelectField, { options, isSearchable: true });

  fireEvent.press(screen.getByLabelText('Field'));
  fireEvent.changeText(screen.getByLabelText('Search'), 'pan');
  fireEvent.press(screen.getByRole('radio'));

  await expectSubmission(onSubmit, 'JP');
});

it('submits a picked date as an ISO string', async () => {
  const onSubmit = await renderField(FormDateTimeField, { mode: 'date' });

  fireEvent.press(screen.getByLabelText('Field'));
  fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date('2027-01-16T07:30+09:00'));

  await expectSubmission(onSubmit, '2027-01-15T22:30:00.000Z');
});
