import { confirmationSchema } from '@childcare/core/ownership/deletion.ts';
import { useState, type ReactElement } from 'react';
import { useSchemaForm } from '../../api/useSchemaForm';
import { useProfile, useServices, useUserScope } from '../../app/contexts';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { FieldError } from '../../ui/Field';
import { FormTextField } from '../../ui/FormTextField';

export function DeleteOrganisationButton(): ReactElement {
  const { sessions } = useServices();
  const { api, userId } = useUserScope();
  const { name } = useProfile().organisation;
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useSchemaForm<{ confirmationName: string }>({
    schema: confirmationSchema,
    defaultValues: { confirmationName: '' },
    onSubmit: (values) => api.deleteOrganisation(values).then(() => sessions.signOut(userId)),
  });

  return (
    <>
      <Button label="Delete this organisation" variant="danger" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Delete everything?"
          message="Every child’s records, every photo and everyone’s access are deleted for good. Services must keep a child’s records for 3 years after they last attend, so export first."
          confirmLabel="Delete for good"
          isDestructive
          isLoading={form.isSubmitting}
          onConfirm={form.submit}
          onClose={() => setIsConfirming(false)}
        >
          <FormTextField
            control={form.control}
            name="confirmationName"
            label={`Type “${name}” to confirm`}
            autoCorrect={false}
          />
          <FieldError message={form.errorMessage} />
        </ConfirmSheet>
      )}
    </>
  );
}
