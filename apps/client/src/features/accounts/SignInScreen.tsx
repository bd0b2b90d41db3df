import { signInSchema } from '@childcare/core/accounts/session.ts';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useSchemaForm } from '../../api/useSchemaForm';
import { useServices } from '../../app/contexts';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/Field';
import { EMAIL_INPUT_PROPS, FormTextField } from '../../ui/FormTextField';
import { Illustration } from '../../ui/Illustration';
import { Screen } from '../../ui/Screen';

export function SignInScreen(): ReactElement {
  const { sessions, publicApi } = useServices();
  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: (values: { email: string; password: string }) =>
      sessions.signIn((device) => publicApi.signIn({ ...values, device })),
  });
  return (
    <Screen title="Sign in" hasOwnHeader width="form">
      <Illustration icon={Sprout} />
      <FormTextField control={form.control} name="email" label="E-mail" {...EMAIL_INPUT_PROPS} />
      <FormTextField control={form.control} name="password" label="Password" isPassword onSubmitEditing={form.submit} />
      <FieldError message={form.errorMessage} />
      <Button label="Sign in" isLoading={form.isSubmitting} onPress={form.submit} />
    </Screen>
  );
}
