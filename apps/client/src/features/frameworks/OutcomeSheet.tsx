import {
  outcomeDetailsSchema,
  type Framework,
  type Outcome,
  type OutcomeDetails,
} from '@childcare/core/frameworks/framework.ts';
import { listSelectableOutcomes } from '@childcare/core/frameworks/outcomeTree.ts';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useRouteMutation } from '../../api/useRouteMutation';
import { useSchemaForm } from '../../api/useSchemaForm';
import { useDevice } from '../../app/contexts';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { FieldError } from '../../ui/Field';
import { FormTextField } from '../../ui/FormTextField';
import { SelectField } from '../../ui/Select';
import { Sheet } from '../../ui/Sheet';

interface Props {
  framework: Framework;
  /** Undefined for a new outcome. */
  outcome: Outcome | undefined;
  onClose(): void;
}

function RemoveOutcomeSheet({ outcome, onClose }: { outcome: Outcome; onClose(): void }): ReactElement {
  const { feedback } = useDevice();
  const mutation = useRouteMutation('removeOutcome', { invalidates: ['listFrameworks'] });

  function onSuccess({ archived }: { archived: boolean }): void {
    feedback.showToast(archived ? 'Archived, because it’s in use' : 'Outcome deleted', 'success');
    onClose();
  }

  return (
    <ConfirmSheet
      title={`Remove ${outcome.code}?`}
      message="If it’s in use, it is archived and stays on existing documents. Otherwise it is deleted."
      confirmLabel="Remove"
      isDestructive
      isLoading={mutation.isPending}
      onConfirm={() => mutation.mutate({ outcomeId: outcome.id }, { onSuccess })}
      onClose={onClose}
    />
  );
}

export function OutcomeSheet({ framework, outcome, onClose }: Props): ReactElement {
  const device = useDevice();
  const [outcomeId] = useState(() => outcome?.id ?? device.createId());
  const [isRemoving, setIsRemoving] = useState(false);
  const mutation = useRouteMutation('saveOutcome', {
    invalidates: ['listFrameworks'],
    successMessage: 'Outcome saved',
  });
  const { code = '', title = '', parentOutcomeId = null } = outcome ?? {};
  const { control, ...form } = useSchemaForm<OutcomeDetails>({
    schema: outcomeDetailsSchema,
    defaultValues: { code, title, parentOutcomeId, archived: false },
    onSubmit: (details) => mutation.mutateAsync({ ...details, frameworkId: framework.id, outcomeId }).then(onClose),
  });
  const { field: parentField } = useController({ control, name: 'parentOutcomeId' });
  const parentOptions = listSelectableOutcomes(framework).map((parent) => ({
    value: parent.id,
    label: parent.code,
    description: parent.title,
  }));

  if (outcome && isRemoving) {
    return <RemoveOutcomeSheet outcome={outcome} onClose={onClose} />;
  }
  return (
    <Sheet
      title={outcome ? 'Edit outcome' : 'New outcome'}
      onClose={onClose}
      footer={
        <>
          <Button
            label={outcome?.archived ? 'Restore outcome' : 'Save outcome'}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
          {outcome && !outcome.archived && (
            <Button label="Remove outcome" variant="text" onPress={() => setIsRemoving(true)} />
          )}
        </>
      }
    >
      <FormTextField
        control={control}
        name="code"
        label="Short code"
        hint={`For example, ${framework.code}-1.1`}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField control={control} name="title" label="Outcome" multiline />
      {!outcome && parentOptions.length > 0 && (
        <SelectField<string | null>
          label="Part of"
          options={[{ value: null, label: 'No other outcome' }, ...parentOptions]}
          value={parentField.value}
          onChange={parentField.onChange}
        />
      )}
      <FieldError message={form.errorMessage} />
    </Sheet>
  );
}
