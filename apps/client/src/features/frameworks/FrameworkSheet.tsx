import { frameworkDetailsSchema, type Framework, type FrameworkDetails } from '@childcare/core/frameworks/framework.ts';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useRouteMutation } from '../../api/useRouteMutation';
import { useSchemaForm } from '../../api/useSchemaForm';
import { useDevice } from '../../app/contexts';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { FieldError } from '../../ui/Field';
import { FormTextField } from '../../ui/FormTextField';
import { SwitchRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';

/** `framework` is omitted for a new one. */
export function FrameworkSheet({ framework, onClose }: { framework?: Framework; onClose(): void }): ReactElement {
  const device = useDevice();
  const [frameworkId] = useState(() => framework?.id ?? device.createId());
  const mutation = useRouteMutation('saveFramework', {
    invalidates: ['listFrameworks'],
    successMessage: 'Framework saved',
  });
  const { code = '', name = '', attribution = '', archived = false } = framework ?? {};
  const { control, ...form } = useSchemaForm<FrameworkDetails>({
    schema: frameworkDetailsSchema,
    defaultValues: { code, name, attribution, archived },
    onSubmit: (details) => mutation.mutateAsync({ ...details, frameworkId }).then(onClose),
  });
  const { field: archivedField } = useController({ control, name: 'archived' });
  return (
    <Sheet
      title={framework ? 'Edit framework' : 'New framework'}
      onClose={onClose}
      footer={<Button label="Save framework" isLoading={form.isSubmitting} onPress={form.submit} />}
    >
      <FormTextField control={control} name="name" label="Name" />
      <FormTextField
        control={control}
        name="code"
        label="Short code"
        hint="For example, QKLG"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField control={control} name="attribution" label="Source (optional)" multiline />
      {framework && (
        <RowGroup>
          <SwitchRow
            title="Archived"
            subtitle="Educators can’t choose its outcomes. Existing documents keep them."
            value={archivedField.value}
            onChange={archivedField.onChange}
          />
        </RowGroup>
      )}
      <FieldError message={form.errorMessage} />
    </Sheet>
  );
}
