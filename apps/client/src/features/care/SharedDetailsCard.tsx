import { enumField, stringField } from '@childcare/core/api/fields.ts';
import { careNoteField, MEALS } from '@childcare/core/care/careEntry.ts';
import { formatClockTime, formatTime } from '@childcare/core/dates/formatDate.ts';
import { useState, type ReactElement } from 'react';
import { object } from 'yup';
import { useSchemaForm } from '../../api/useSchemaForm';
import { useServices } from '../../app/contexts';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip, ChipGroup } from '../../ui/Chip';
import { DateTimeField } from '../../ui/DateTimeField';
import { FormField } from '../../ui/FormField';
import { FormTextField } from '../../ui/FormTextField';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import type { CareDraft, SharedDetails } from './careDraft';
import { CATEGORY_DETAILS, MEAL_LABELS } from './careLabels';

const detailsSchema = object({ meal: enumField(MEALS), time: stringField(), note: careNoteField });

interface Props {
  draft: CareDraft;
  timeZone: string;
  onChange(details: SharedDetails): void;
}

function DetailsSheet({ draft, timeZone, onChange, onClose }: Props & { onClose(): void }): ReactElement {
  const { serverClock } = useServices();
  const getCurrentTime = (): string => formatTime(serverClock.getNow(), timeZone, 'HH:mm');
  const [defaultValues] = useState({ meal: draft.meal, time: draft.time || getCurrentTime(), note: draft.note });
  const form = useSchemaForm<SharedDetails>({ schema: detailsSchema, defaultValues, onSubmit: applyDetails });
  const isMeal = draft.category === 'meal';

  async function applyDetails(details: SharedDetails): Promise<void> {
    if (details.time > getCurrentTime()) {
      return form.setError('time', { message: 'That time hasn’t happened yet' });
    }
    onChange({ ...details, time: details.time === defaultValues.time ? draft.time : details.time });
    onClose();
  }

  return (
    <Sheet
      title={`${CATEGORY_DETAILS[draft.category].label} details`}
      subtitle="Each family reads the note without other children’s names."
      onClose={() => (form.isDirty ? form.submit() : onClose())}
      footer={<Button label="Done" onPress={form.submit} />}
    >
      {isMeal && (
        <FormField control={form.control} name="meal">
          {({ value, onChange: selectMeal }) => (
            <ChipGroup>
              {MEALS.map((meal) => (
                <Chip
                  key={meal}
                  role="radio"
                  label={MEAL_LABELS[meal]}
                  isSelected={meal === value}
                  onPress={() => selectMeal(meal)}
                />
              ))}
            </ChipGroup>
          )}
        </FormField>
      )}
      <FormField control={form.control} name="time">
        {(field) => <DateTimeField mode="time" label="Time" {...field} />}
      </FormField>
      <FormTextField control={form.control} name="note" label={isMeal ? 'What was served' : 'Note'} multiline />
    </Sheet>
  );
}

/** The meal, time and note that every entry of the next save shares. */
export function SharedDetailsCard(props: Props): ReactElement {
  const { category, meal, time, note } = props.draft;
  const { label, icon, tone } = CATEGORY_DETAILS[category];
  const [isEditing, setIsEditing] = useState(false);
  const isMeal = category === 'meal';
  return (
    <Card isPadded={false}>
      <ListRow
        icon={icon}
        tone={tone}
        title={`${isMeal ? MEAL_LABELS[meal] : label} · ${time ? formatClockTime(time) : 'Now'}`}
        subtitle={note || (isMeal ? 'Add what was served' : 'Change the time or add a note')}
        subtitleLineCount={1}
        trailing={
          <Text variant="strong" color="primary">
            Edit
          </Text>
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <DetailsSheet {...props} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
