import { getFullName } from '@childcare/core/people/child.ts';
import { followUpDetailsSchema, type FollowUpDetails, type FollowUpInput } from '@childcare/core/planning/followUp.ts';
import { useState, type ReactElement } from 'react';
import { useSchemaForm } from '../../api/useSchemaForm';
import { useDevice } from '../../app/contexts';
import { useEnqueue } from '../../sync/useOutbox';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { DateTimeField } from '../../ui/DateTimeField';
import { FieldError } from '../../ui/Field';
import { FormField } from '../../ui/FormField';
import { FormTextField } from '../../ui/FormTextField';
import { MultiChoiceChips } from '../../ui/MultiChoiceChips';
import { Sheet } from '../../ui/Sheet';
import { OutcomesRow } from '../frameworks/OutcomesField';
import { useRoomChildren } from '../rooms/useRoomChildren';
import { deleteFollowUpWrite, saveFollowUpWrite } from './followUpWrites';

interface Props {
  followUp: FollowUpInput;
  isNew?: boolean;
  onClose(): void;
}

export function FollowUpSheet({ followUp, isNew = false, onClose }: Props): ReactElement {
  const { followUpId, roomId, sourceDocId, title, notes, plannedOn, childIds, outcomeIds } = followUp;
  const { feedback } = useDevice();
  const children = useRoomChildren([roomId]).data ?? [];
  const enqueueSave = useEnqueue(saveFollowUpWrite);
  const enqueueDelete = useEnqueue(deleteFollowUpWrite);
  const [confirmation, setConfirmation] = useState<'leave' | 'remove'>();
  const form = useSchemaForm<FollowUpDetails>({
    schema: followUpDetailsSchema,
    defaultValues: { title, notes, plannedOn, childIds, outcomeIds },
    async onSubmit(details) {
      await enqueueSave({ ...details, followUpId, roomId, sourceDocId }, { label: `Plan “${details.title}”` });
      feedback.showToast(isNew ? 'Added to the program' : 'Follow-up saved', 'success');
      onClose();
    },
  });
  const { control } = form;

  async function removeFollowUp(): Promise<void> {
    await enqueueDelete({ followUpId }, { label: `Remove “${title}” from the program` });
    onClose();
  }

  return (
    <Sheet
      title={isNew ? 'Plan a follow-up' : 'Edit follow-up'}
      subtitle="Children’s names are never printed."
      isTall
      onClose={form.isDirty ? () => setConfirmation('leave') : onClose}
      footer={
        <>
          <FieldError message={form.errorMessage} />
          <Button
            label={isNew ? 'Add to program' : 'Save changes'}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <FormTextField control={control} name="title" label="Experience" placeholder="What will you offer next?" />
      <FormField control={control} name="plannedOn">
        {(field) => <DateTimeField label="Day" mode="date" {...field} />}
      </FormField>
      <FormField control={control} name="childIds">
        {(field) => (
          <MultiChoiceChips
            label="Children"
            hint="Choose nobody for the whole room."
            options={children.map((child) => ({ value: child.id, label: getFullName(child) }))}
            {...field}
          />
        )}
      </FormField>
      <FormField control={control} name="outcomeIds">
        {({ value, onChange }) => (
          <RowGroup>
            <OutcomesRow content={{ outcomeIds: value }} onChange={(changes) => onChange(changes.outcomeIds)} />
          </RowGroup>
        )}
      </FormField>
      <FormTextField control={control} name="notes" label="Intention and materials (optional)" multiline />
      {!isNew && <Button label="Remove from program" variant="danger" onPress={() => setConfirmation('remove')} />}
      {confirmation === 'leave' && (
        <ConfirmSheet
          title="Leave without saving?"
          message="What you entered here will be lost."
          confirmLabel="Leave"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={onClose}
          onClose={() => setConfirmation(undefined)}
        />
      )}
      {confirmation === 'remove' && (
        <ConfirmSheet
          title="Remove this follow-up?"
          message="Anything written about it stays in Documentation."
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => void removeFollowUp()}
          onClose={() => setConfirmation(undefined)}
        />
      )}
    </Sheet>
  );
}
