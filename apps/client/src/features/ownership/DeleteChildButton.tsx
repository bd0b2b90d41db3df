import { formatDate } from '@childcare/core/dates/formatDate.ts';
import { childDeletionSchema, RETENTION_YEAR_COUNT } from '@childcare/core/ownership/deletion.ts';
import { getFullName, getShortName, type Child } from '@childcare/core/people/child.ts';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import type { InferType } from 'yup';
import { useRouteMutation } from '../../api/useRouteMutation';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useSchemaForm } from '../../api/useSchemaForm';
import { useNavigator } from '../../navigation/useNavigator';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { FieldError } from '../../ui/Field';
import { FormTextField } from '../../ui/FormTextField';
import { PEOPLE_ROUTE_NAMES } from '../people/peopleRouteNames';

export function DeleteChildButton({ child }: { child: Child }): ReactElement {
  const navigator = useNavigator();
  const [isConfirming, setIsConfirming] = useState(false);
  const retainUntil = useRouteQuery('getChildRetention', { childId: child.id }).data?.retainUntil;
  const deleteChild = useRouteMutation('deleteChild', {
    invalidates: PEOPLE_ROUTE_NAMES,
    successMessage: 'Deletion has started',
  });
  const form = useSchemaForm<InferType<typeof childDeletionSchema>>({
    schema: childDeletionSchema,
    defaultValues: { confirmationName: '', reason: '' },
    onSubmit: (values) => deleteChild.mutateAsync({ ...values, childId: child.id }).then(navigator.goBack),
  });

  return (
    <>
      <Button
        label={`Delete ${getShortName(child)}’s records`}
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Delete ${getShortName(child)}’s records?`}
          message="Their profile, attendance, messages, own documents and every photo that shows them are deleted. In group documents their name becomes “a friend”. This can’t be undone."
          confirmLabel="Delete for good"
          isDestructive
          isLoading={form.isSubmitting}
          onConfirm={form.submit}
          onClose={() => setIsConfirming(false)}
        >
          {retainUntil && (
            <>
              <Banner
                icon={TriangleAlert}
                tone="amber"
                message={`These records must be kept until ${formatDate(retainUntil)}, ${RETENTION_YEAR_COUNT} years after their last day.`}
              />
              <FormTextField
                control={form.control}
                name="reason"
                label="Reason for deleting early"
                hint="Kept in the audit log, so leave out names"
              />
            </>
          )}
          <FormTextField
            control={form.control}
            name="confirmationName"
            label={`Type “${getFullName(child)}” to confirm`}
            autoCorrect={false}
          />
          <FieldError message={form.errorMessage} />
        </ConfirmSheet>
      )}
    </>
  );
}
