import { absentReasonField } from '@childcare/core/attendance/attendanceEvent.ts';
import { idField, listField } from '@childcare/core/api/fields.ts';
import { getFullName } from '@childcare/core/people/child.ts';
import type { ReactElement } from 'react';
import { object, type InferType } from 'yup';
import { useSchemaForm } from '../../api/useSchemaForm';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { MultiChoiceChips } from '../../ui/MultiChoiceChips';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import type { RollEntry } from './roll';
import { SuggestionField } from './SuggestionField';
import type { Recorder } from './useRecorder';

const COMMON_REASONS = ['Sick', 'Holiday', 'Appointment', 'Family day', 'No reason given'];

const absenceSchema = object({
  childIds: listField(idField()).min(1, 'Choose at least one child'),
  absentReason: absentReasonField.required('Give a reason'),
});

interface Props {
  /** The children who can be chosen. A single one is preselected. */
  entries: RollEntry[];
  recorder: Recorder;
  onClose(): void;
}

export function AbsentSheet({ entries, recorder, onClose }: Props): ReactElement {
  const onlyEntry = entries.length === 1 ? entries[0] : undefined;
  const form = useSchemaForm<InferType<typeof absenceSchema>>({
    schema: absenceSchema,
    defaultValues: {
      childIds: onlyEntry ? [onlyEntry.child.id] : [],
      absentReason: onlyEntry?.day.absence?.reason ?? '',
    },
    async onSubmit({ childIds, absentReason }) {
      const selectedEntries = entries.filter(({ child }) => childIds.includes(child.id));
      if (await recorder.record(selectedEntries, { type: 'absent', absentReason })) {
        onClose();
      }
    },
  });

  if (entries.length === 0) {
    return (
      <Sheet title="Everyone is accounted for" onClose={onClose}>
        <Text color="textSecondary">Every booked child has a record. To change one, open that child’s day.</Text>
      </Sheet>
    );
  }
  const options = entries.map(({ child }) => ({ value: child.id, label: getFullName(child) }));
  return (
    <Sheet title="Mark absent" onClose={onClose} footer={<Button label="Save absence" onPress={form.submit} />}>
      <FormField control={form.control} name="childIds">
        {(field) => <MultiChoiceChips label="Who is away?" options={options} {...field} />}
      </FormField>
      <FormField control={form.control} name="absentReason">
        {(field) => <SuggestionField label="Reason" suggestions={COMMON_REASONS} {...field} />}
      </FormField>
    </Sheet>
  );
}
