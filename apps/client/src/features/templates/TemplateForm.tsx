import { DOCUMENT_TYPE_LABELS, DOCUMENT_TYPES } from '@childcare/core/documents/document.ts';
import {
  MAX_SECTION_COUNT,
  templateDetailsSchema,
  type Template,
  type TemplateDetails,
} from '@childcare/core/templates/template.ts';
import Archive from 'lucide-react-native/icons/archive';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useController, useFieldArray, type Control } from 'react-hook-form';
import { useRouteMutation } from '../../api/useRouteMutation';
import { useSchemaForm } from '../../api/useSchemaForm';
import { useDevice } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { Button, IconButton } from '../../ui/Button';
import { Card, RowGroup } from '../../ui/Card';
import { FieldError } from '../../ui/Field';
import { FormTextField } from '../../ui/FormTextField';
import { SwitchRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SelectField } from '../../ui/Select';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { LeaveConfirmation } from './LeaveConfirmation';

const EMPTY_SECTION = { heading: '', prompt: '' };
const NEW_TEMPLATE: TemplateDetails = {
  name: '',
  docType: 'observation',
  bodySkeleton: [EMPTY_SECTION],
  archived: false,
};
const TYPE_OPTIONS = DOCUMENT_TYPES.map((value) => ({ value, label: DOCUMENT_TYPE_LABELS[value] }));

function SectionFields({ control }: { control: Control<TemplateDetails> }): ReactElement {
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'bodySkeleton' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id} style={{ paddingTop: 6 }}>
          <Row gap={0} style={{ marginRight: -10 }}>
            <Text variant="heading" role="heading" style={{ flex: 1 }}>
              Section {index + 1}
            </Text>
            <IconButton
              icon={ArrowUp}
              label={`Move section ${index + 1} up`}
              disabled={index === 0}
              onPress={() => swap(index, index - 1)}
            />
            <IconButton
              icon={ArrowDown}
              label={`Move section ${index + 1} down`}
              disabled={index === fields.length - 1}
              onPress={() => swap(index, index + 1)}
            />
            <IconButton icon={Trash} label={`Remove section ${index + 1}`} onPress={() => remove(index)} />
          </Row>
          <FormTextField control={control} name={`bodySkeleton.${index}.heading`} label="Heading" />
          <FormTextField
            control={control}
            name={`bodySkeleton.${index}.prompt`}
            label="Prompt"
            hint="Guides the educator. Families never see it."
            multiline
          />
        </Card>
      ))}
      {fields.length < MAX_SECTION_COUNT && (
        <Button label="Add a section" icon={Plus} variant="secondary" onPress={() => append(EMPTY_SECTION)} />
      )}
    </>
  );
}

export function TemplateForm({ template }: { template: Template | undefined }): ReactElement {
  const navigator = useNavigator();
  const device = useDevice();
  const [templateId] = useState(() => template?.id ?? device.createId());
  const mutation = useRouteMutation('saveTemplate', {
    invalidates: ['listTemplates'],
    successMessage: 'Template saved',
  });
  const { control, ...form } = useSchemaForm<TemplateDetails>({
    schema: templateDetailsSchema,
    defaultValues: template ?? NEW_TEMPLATE,
    onSubmit: (details) => mutation.mutateAsync({ ...details, templateId }),
  });
  const { field: typeField } = useController({ control, name: 'docType' });
  const { field: archivedField } = useController({ control, name: 'archived' });

  // Leaves after the render that turns the confirmation off.
  const leaveScreen = useEffectEvent(() => navigator.goBack());
  useEffect(() => (mutation.isSuccess ? leaveScreen() : undefined), [mutation.isSuccess]);

  return (
    <Screen
      title={template ? 'Edit template' : 'New template'}
      footer={
        <>
          <FieldError message={form.errorMessage} />
          <Button label="Save template" isLoading={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <FormTextField control={control} name="name" label="Name" />
      <SelectField
        label="Type of document"
        options={TYPE_OPTIONS}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      <SectionFields control={control} />
      {template && (
        <RowGroup>
          <SwitchRow
            title="Archived"
            subtitle="Educators can’t choose it. Existing documents don’t change."
            icon={Archive}
            tone="neutral"
            value={archivedField.value}
            onChange={archivedField.onChange}
          />
        </RowGroup>
      )}
      <LeaveConfirmation isActive={form.isDirty && !mutation.isSuccess} />
    </Screen>
  );
}
