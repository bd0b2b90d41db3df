import { returnNoteSchema } from '@childcare/core/documents/routes.ts';
import type { ReactElement } from 'react';
import { useRouteMutation } from '../../api/useRouteMutation';
import { useSchemaForm } from '../../api/useSchemaForm';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/Field';
import { FormTextField } from '../../ui/FormTextField';
import { Sheet } from '../../ui/Sheet';
import { DOCUMENT_ROUTE_NAMES } from './documentWrites';

interface Props {
  docId: string;
  onReturned(): void;
  onClose(): void;
}

export function ReturnSheet({ docId, onReturned, onClose }: Props): ReactElement {
  const mutation = useRouteMutation('returnDocument', {
    invalidates: DOCUMENT_ROUTE_NAMES,
    successMessage: 'Returned to its author',
  });
  const form = useSchemaForm({
    schema: returnNoteSchema,
    defaultValues: { note: '' },
    onSubmit: ({ note }) => mutation.mutateAsync({ docId, note }).then(onReturned),
  });
  return (
    <Sheet
      title="Return with a note"
      subtitle="It goes back to its author’s drafts."
      onClose={onClose}
      footer={<Button label="Return" isLoading={form.isSubmitting} onPress={form.submit} />}
    >
      <FormTextField control={form.control} name="note" label="What needs to change?" multiline autoFocus />
      <FieldError message={form.errorMessage} />
    </Sheet>
  );
}
