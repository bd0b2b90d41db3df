import { codeSchema, newPasswordField } from '@childcare/core/accounts/session.ts';
import { emptySchema } from '@childcare/core/api/fields.ts';
import type { RouteOutput } from '@childcare/core/api/routes.ts';
import { useNavigation } from '@react-navigation/native';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Sprout from 'lucide-react-native/icons/sprout';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { object } from 'yup';
import { useSchemaForm } from '../../api/useSchemaForm';
import { useServices } from '../../app/contexts';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/Field';
import { FormTextField } from '../../ui/FormTextField';
import { Screen } from '../../ui/Screen';
import { AccountHeading } from './AccountHeading';
import { NEW_PASSWORD_PROPS } from './EmailCodeForm';
import { getSignInErrorMessage } from './getSignInErrorMessage';

type Invite = RouteOutput<'getInvite'> & { code: string };

const passwordSchema = object({ password: newPasswordField });

function InviteCodeForm({
  linkCode,
  onFound,
}: {
  linkCode: string | undefined;
  onFound(invite: Invite): void;
}): ReactElement {
  const { publicApi, settings } = useServices();
  const navigation = useNavigation();
  const form = useSchemaForm<{ code: string }>({
    schema: codeSchema,
    defaultValues: { code: linkCode ?? '' },
    onSubmit: async ({ code }) => onFound({ ...(await publicApi.getInvite({ code })), code }),
    describeError: getSignInErrorMessage,
  });

  // Accepting an invite starts a new navigator, which opens the same link again.
  const followLink = useEffectEvent(() =>
    codeSchema.cast({ code: linkCode }).code === settings.store.getState().acceptedInviteCode
      ? navigation.goBack()
      : form.submit(),
  );
  useEffect(() => {
    if (linkCode) {
      followLink();
    }
  }, [linkCode]);

  return (
    <>
      <AccountHeading icon={MailOpen} title="You’re invited" message="Enter the code from your service’s e-mail." />
      <FormTextField
        control={form.control}
        name="code"
        label="Invite code"
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <FieldError message={form.errorMessage} />
      <Button label="Continue" isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}

function JoinForm({ invite }: { invite: Invite }): ReactElement {
  const { sessions, publicApi, settings } = useServices();
  const { code, needsPassword } = invite;
  const form = useSchemaForm<{ password?: string }>({
    schema: needsPassword ? passwordSchema : emptySchema,
    defaultValues: {},
    onSubmit: ({ password }) =>
      sessions.signIn(async (device) => {
        const session = await publicApi.acceptInvite({ code, password, device });
        await settings.set({ acceptedInviteCode: code });
        return session;
      }),
    describeError: getSignInErrorMessage,
  });
  const passwordText = needsPassword ? 'Choose a password for' : 'You’ll keep the password of';

  return (
    <>
      <AccountHeading
        icon={Sprout}
        title={`Welcome, ${invite.name.split(' ')[0]}`}
        message={`You’re joining ${invite.organisationName}. ${passwordText} ${invite.email}.`}
      />
      {needsPassword && (
        <FormTextField
          control={form.control}
          name="password"
          label="Choose a password"
          onSubmitEditing={form.submit}
          {...NEW_PASSWORD_PROPS}
        />
      )}
      <FieldError message={form.errorMessage} />
      <Button label="Join" isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}

export function AcceptInviteScreen({ code }: { code?: string }): ReactElement {
  const [invite, setInvite] = useState<Invite>();
  return (
    <Screen title="Accept an invite" width="form">
      {invite ? <JoinForm invite={invite} /> : <InviteCodeForm linkCode={code} onFound={setInvite} />}
    </Screen>
  );
}
