import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { FieldError } from '../ui/Field';
import { Screen } from '../ui/Screen';

interface Props {
  title: string;
  submitLabel: string;
  /** From `useSchemaForm`. Its `onSubmit` may leave the screen. */
  form: { submit(): void; isSubmitting: boolean; isDirty: boolean; errorMessage: string | undefined };
  children: ReactNode;
}

/** A form with its button above the keyboard. Leaving with unsaved input asks first. */
export function FormScreen({ title, submitLabel, form, children }: Props): ReactElement {
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction>();
  usePreventRemove(form.isDirty && !form.isSubmitting, ({ data }) => setLeaveAction(data.action));

  return (
    <Screen
      title={title}
      footer={
        <>
          <FieldError message={form.errorMessage} />
          <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      {children}
      {leaveAction && (
        <ConfirmSheet
          title="Leave without saving?"
          message="What you entered here will be lost."
          confirmLabel="Leave"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={() => navigation.dispatch(leaveAction)}
          onClose={() => setLeaveAction(undefined)}
        />
      )}
    </Screen>
  );
}
