import { currentPasswordSchema } from '@childcare/core/settings/routes.ts';
import { formatCount } from '@childcare/core/text/formatCount.ts';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useSchemaForm } from '../../api/useSchemaForm';
import { useServices, useUserScope } from '../../app/contexts';
import { useUnsentEntries } from '../../sync/useOutbox';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/Field';
import { FormTextField } from '../../ui/FormTextField';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function CloseAccountScreen(): ReactElement {
  const { sessions } = useServices();
  const { api, userId } = useUserScope();
  const unsentCount = useUnsentEntries().length;
  const form = useSchemaForm<{ currentPassword: string }>({
    schema: currentPasswordSchema,
    defaultValues: { currentPassword: '' },
    onSubmit: (values) => api.closeAccount(values).then(() => sessions.signOut(userId)),
  });

  return (
    <Screen
      title="Close account"
      footer={
        <Button
          label="Close my account for good"
          variant="danger"
          disabled={unsentCount > 0}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Text color="textSecondary">
        This signs you out everywhere and erases your e-mail address, password and phone number, in every organisation
        that you belong to. It can’t be undone.
      </Text>
      <Text color="textSecondary">
        What you wrote stays with your service under your name, because it is part of the children’s records.
      </Text>
      {unsentCount > 0 && (
        <Banner
          icon={TriangleAlert}
          tone="amber"
          message={`First send or discard the ${formatCount(unsentCount, 'change')} in Waiting to send.`}
        />
      )}
      <FormTextField
        control={form.control}
        name="currentPassword"
        label="Your password"
        isPassword
        autoComplete="current-password"
      />
      <FieldError message={form.errorMessage} />
    </Screen>
  );
}
