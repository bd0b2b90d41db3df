import { contactDetailsSchema } from '@childcare/core/people/person.ts';
import type { ReactElement } from 'react';
import { FormScreen } from '../../api/FormScreen';
import { useRouteMutation } from '../../api/useRouteMutation';
import { useSchemaForm } from '../../api/useSchemaForm';
import { useProfile } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { FormTextField } from '../../ui/FormTextField';
import { Text } from '../../ui/Text';

export function ProfileScreen(): ReactElement {
  const { name, phone, email } = useProfile();
  const navigator = useNavigator();
  const updateProfile = useRouteMutation('updateProfile', {
    invalidates: ['getProfile'],
    successMessage: 'Profile saved',
  });
  const form = useSchemaForm<{ name: string; phone: string }>({
    schema: contactDetailsSchema,
    defaultValues: { name, phone },
    onSubmit: (values) => updateProfile.mutateAsync(values).then(navigator.goBack),
  });
  return (
    <FormScreen title="Your profile" submitLabel="Save profile" form={form}>
      <Text color="textSecondary">You sign in as {email}.</Text>
      <FormTextField control={form.control} name="name" label="Name" autoCapitalize="words" autoComplete="name" />
      <FormTextField
        control={form.control}
        name="phone"
        label="Phone"
        hint="Only your service’s staff see this"
        inputMode="tel"
        autoComplete="tel"
      />
    </FormScreen>
  );
}
