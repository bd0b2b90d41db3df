import { MAX_FIELD_COUNT } from '@childcare/core/forms/form.ts';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import type { SchemaForm } from '../../../api/useSchemaForm';
import { useDevice } from '../../../app/contexts';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { DateTimeField } from '../../../ui/DateTimeField';
import { FormField } from '../../../ui/FormField';
import { FormTextField } from '../../../ui/FormTextField';
import { Section } from '../../../ui/Section';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useToday } from '../../reading/useToday';
import { createField, type FormDraft } from './formDraft';
import { PreviewSheet } from './PreviewSheet';
import { QuestionEditor } from './QuestionEditor';
import { RecipientFields } from './RecipientFields';

interface Props {
  form: SchemaForm<FormDraft>;
  isNew?: boolean;
  isFrozen?: boolean;
}

function QuestionEditors({ form: { control } }: Props): ReactElement {
  const device = useDevice();
  const { fields, append, move, remove } = useFieldArray({ control, name: 'fields', keyName: 'key' });
  return (
    <Column gap={12}>
      {fields.map(({ key }, index) => (
        <QuestionEditor
          key={key}
          control={control}
          index={index}
          questionCount={fields.length}
          onMove={(targetIndex) => move(index, targetIndex)}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_FIELD_COUNT ? (
        <Button
          label="Add a question"
          icon={Plus}
          variant="secondary"
          onPress={() => append(createField(device.createId(), 'text'))}
        />
      ) : (
        <Text color="textSecondary">A form can have {MAX_FIELD_COUNT} questions at most.</Text>
      )}
    </Column>
  );
}

export function BuilderFields({ form, isNew, isFrozen }: Props): ReactElement {
  const { control } = form;
  const today = useToday().date;
  const [previewedDraft, setPreviewedDraft] = useState<FormDraft>();
  return (
    <>
      <FormTextField control={control} name="title" label="Title" placeholder="Goals for this term" />
      <Section
        title="Questions"
        action={
          <Button
            label="Preview"
            icon={Eye}
            variant="text"
            isCompact
            onPress={() => setPreviewedDraft(form.getValues())}
          />
        }
      >
        {isFrozen ? (
          <Banner
            icon={Lock}
            tone="neutral"
            message="Someone has answered, so the questions can’t change. Copy the form to ask different ones."
          />
        ) : (
          <QuestionEditors form={form} />
        )}
      </Section>
      <Section title={isNew ? 'Send to' : 'Also send to'}>
        <RecipientFields form={form} />
      </Section>
      <Row gap={12} style={{ alignItems: 'flex-start' }}>
        <Column fills>
          <FormField control={control} name="dueDate">
            {(props) => <DateTimeField label="Due date" mode="date" minDate={isNew ? today : undefined} {...props} />}
          </FormField>
        </Column>
        <Column fills>
          <FormField control={control} name="dueTime">
            {(props) => <DateTimeField label="Due time" mode="time" {...props} />}
          </FormField>
        </Column>
      </Row>
      <Text variant="caption" color="textSecondary">
        Families who haven’t answered are reminded 48 hours before, and when it is due.
      </Text>
      {previewedDraft && <PreviewSheet draft={previewedDraft} onClose={() => setPreviewedDraft(undefined)} />}
    </>
  );
}
