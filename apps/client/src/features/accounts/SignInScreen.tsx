import { signInSchema } from '@childcare/core/accounts/session.ts';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import type { InferType } from 'yup';
import { useSchemaForm } from '../../api/useSchemaForm';
import { useServices } from '../../app/contexts';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/Field';
import { EMAIL_INPUT_PROPS, FormTextField } from '../../ui/FormTextField';
import { Screen } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { usePinProfiles } from '../sharedDevice/usePinProfiles';
import { AccountHeading } from './AccountHeading';
import { getSignInErrorMessage } from './getSignInErrorMessage';
import type { SignedOutNavigation } from './signedOutParams';

export function SignInScreen({ navigation }: { navigation: SignedOutNavigation }): ReactElement {
  const { sessions, publicApi, deviceLock } = useServices();
  const isShared = usePinProfiles().length > 0;
  const form = useSchemaForm<InferType<typeof signInSchema>>({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: (values) => sessions.signIn((device) => publicApi.signIn({ ...values, device })),
    describeError: getSignInErrorMessage,
  });

  return (
    <Screen title="Sign in" hasOwnHeader width="form">
      <Column gap={16} style={{ marginVertical: 'auto' }}>
        <AccountHeading icon={Sprout} title="Welcome back" message="Stories from your child’s day, shared safely." />
        <FormTextField control={form.control} name="email" label="E-mail" {...EMAIL_INPUT_PROPS} />
        <FormTextField
          control={form.control}
          name="password"
          label="Password"
          isPassword
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
        <FieldError message={form.errorMessage} />
        <Column gap={6}>
          <Button label="Sign in" isLoading={form.isSubmitting} onPress={form.submit} />
          <Button
            label="E-mail me a sign-in code"
            variant="text"
            isCompact
            onPress={() => navigation.navigate('CodeSignIn')}
          />
          <Button
            label="I have an invite code"
            variant="secondary"
            onPress={() => navigation.navigate('AcceptInvite')}
          />
          {isShared && (
            <Button label="Back to the PIN screen" variant="text" isCompact onPress={() => void deviceLock.lock()} />
          )}
          <Row gap={0} wraps style={{ justifyContent: 'center' }}>
            <Text color="textSecondary">Run a service?</Text>
            <Button
              label="Create an organisation"
              variant="text"
              isCompact
              onPress={() => navigation.navigate('SignUp')}
            />
          </Row>
        </Column>
      </Column>
    </Screen>
  );
}
