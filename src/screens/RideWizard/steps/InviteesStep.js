import { InviteePicker } from '../../../components/invitees/InviteePicker';

export function InviteesStep({ wizard: { form, values, errors, fields }, heading }) {
  return (
    <InviteePicker
      ride={fields}
      previousRideId={values.previousRideId}
      header={heading}
      invitees={values.invitees}
      error={errors.invitees?.message}
      onChange={invitees => form.setValue('invitees', invitees, { shouldValidate: true })}
    />
  );
}
