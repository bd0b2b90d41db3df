import type { RouteInput } from '@childcare/core/api/routes.ts';
import { passwordChangeSchema } from '@childcare/core/settings/routes.ts';
import type { ReactElement } from 'react';
import { FormScreen } from '../../api/FormScreen';
import { useRouteMutation } from '../../api/useRouteMutation';
import { useSchemaForm } from '../../api/useSchemaForm';
import { useNavigator } from '../../navigation/useNavigator';
import { FormTextField } from '../../ui/FormTextField';
import { Text } from '../../ui/Text';
import { NEW_PASSWORD_PROPS } from '../accounts/EmailCodeForm';

export function PasswordScreen(): ReactElement {
  const navigator = useNavigator();
  const changePassword = useRouteMutation('changePassword', {
    invalidates: ['listSessions'],
    successMessage: 'Password changed',
  });
  const form = useSchemaForm<RouteInput<'changePassword'>>({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    onSubmit: (values) => changePassword.mutateAsync(values).then(navigator.goBack),
  });
  return (
    <FormScreen title="Password" submitLabel="Change password" form={form}>
      <Text color="textSecondary">Changing your password signs you out on your other devices.</Text>
      <FormTextField
        control={form.control}
        name="currentPassword"
        label="Current password"
        isPassword
        autoComplete="current-password"
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        label="New password"
        onSubmitEditing={form.submit}
        {...NEW_PASSWORD_PROPS}
      />
    </FormScreen>
  );
}
