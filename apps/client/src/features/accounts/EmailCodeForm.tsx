import {
  codeSchema,
  EMAIL_CODE_LENGTH,
  MIN_PASSWORD_LENGTH,
  newPasswordField,
} from '@childcare/core/accounts/session.ts';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState, type ReactElement } from 'react';
import { useSchemaForm } from '../../api/useSchemaForm';
import { useServices } from '../../app/contexts';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { FieldError } from '../../ui/Field';
import { FormTextField } from '../../ui/FormTextField';
import { Column } from '../../ui/Stack';
import { AccountHeading } from './AccountHeading';
import { getSignInErrorMessage } from './getSignInErrorMessage';

export const NEW_PASSWORD_PROPS = {
  isPassword: true,
  autoComplete: 'new-password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters`,
} as const;

const codeWithPasswordSchema = codeSchema.shape({ newPassword: newPasswordField });

interface Values {
  code: string;
  newPassword?: string;
}

interface Props {
  email: string;
  purpose: 'sign_in' | 'sign_up';
  onSubmit(values: Values): Promise<unknown>;
  onChangeEmail(): void;
}

export function EmailCodeForm({ email, purpose, onSubmit, onChangeEmail }: Props): ReactElement {
  const { publicApi, device } = useServices();
  const [setsPassword, setSetsPassword] = useState(false);
  const form = useSchemaForm<Values>({
    schema: setsPassword ? codeWithPasswordSchema : codeSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code, newPassword }) => onSubmit(setsPassword ? { code, newPassword } : { code }),
    describeError: getSignInErrorMessage,
  });

  function resendCode(): void {
    publicApi.requestEmailCode({ email, purpose }).then(
      () => device.feedback.showToast('New code sent', 'success'),
      (error: unknown) => device.feedback.showToast(getSignInErrorMessage(error), 'error'),
    );
  }

  const sentText = purpose === 'sign_in' ? `If ${email} has an account, we’ve sent it` : `We’ve sent ${email}`;
  return (
    <>
      <AccountHeading
        icon={MailOpen}
        title="Check your e-mail"
        message={`${sentText} an ${EMAIL_CODE_LENGTH}-digit code.`}
      />
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
      />
      {purpose === 'sign_in' && (
        <Choice
          role="checkbox"
          label="Set a new password too"
          isChecked={setsPassword}
          onPress={() => setSetsPassword(!setsPassword)}
        />
      )}
      {setsPassword && (
        <FormTextField
          control={form.control}
          name="newPassword"
          label="New password"
          onSubmitEditing={form.submit}
          {...NEW_PASSWORD_PROPS}
        />
      )}
      <FieldError message={form.errorMessage} />
      <Column gap={6}>
        <Button
          label={purpose === 'sign_in' ? 'Sign in with code' : 'Start my free trial'}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
        <Button label="Send a new code" variant="text" isCompact onPress={resendCode} />
        <Button label="Use another e-mail address" variant="text" isCompact onPress={onChangeEmail} />
      </Column>
    </>
  );
}
