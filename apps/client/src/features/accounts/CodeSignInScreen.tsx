import { emailSchema } from '@childcare/core/accounts/session.ts';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useSchemaForm } from '../../api/useSchemaForm';
import { useServices } from '../../app/contexts';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/Field';
import { EMAIL_INPUT_PROPS, FormTextField } from '../../ui/FormTextField';
import { Screen } from '../../ui/Screen';
import { AccountHeading } from './AccountHeading';
import { EmailCodeForm } from './EmailCodeForm';
import { getSignInErrorMessage } from './getSignInErrorMessage';

export function CodeSignInScreen(): ReactElement {
  const { sessions, publicApi } = useServices();
  const [email, setEmail] = useState<string>();
  const form = useSchemaForm<{ email: string }>({
    schema: emailSchema,
    defaultValues: { email: '' },
    async onSubmit(values) {
      await publicApi.requestEmailCode({ ...values, purpose: 'sign_in' });
      setEmail(values.email);
    },
    describeError: getSignInErrorMessage,
  });

  return (
    <Screen title="Sign-in code" width="form">
      {email ? (
        <EmailCodeForm
          email={email}
          purpose="sign_in"
          onSubmit={(values) => sessions.signIn((device) => publicApi.signInWithCode({ ...values, email, device }))}
          onChangeEmail={() => setEmail(undefined)}
        />
      ) : (
        <>
          <AccountHeading
            icon={KeyRound}
            title="No password needed"
            message="We’ll e-mail you a code. It also lets you set a new password."
          />
          <FormTextField
            control={form.control}
            name="email"
            label="Your e-mail"
            onSubmitEditing={form.submit}
            {...EMAIL_INPUT_PROPS}
          />
          <FieldError message={form.errorMessage} />
          <Button label="Send code" isLoading={form.isSubmitting} onPress={form.submit} />
        </>
      )}
    </Screen>
  );
}
