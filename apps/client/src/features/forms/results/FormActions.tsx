import type { FormDetails } from '@childcare/core/forms/formViews.ts';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Table from 'lucide-react-native/icons/table';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useRouteMutation } from '../../../api/useRouteMutation';
import { useProfile } from '../../../app/contexts';
import { useNavigator } from '../../../navigation/useNavigator';
import { IconButton } from '../../../ui/Button';
import { RowGroup } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { ConfirmSheet } from '../../../ui/ConfirmSheet';
import { ListRow } from '../../../ui/ListRow';
import { Sheet } from '../../../ui/Sheet';
import { useShareExport } from '../../pdf/useShareExport';

function FormActionsSheet({ form, onClose }: { form: FormDetails; onClose(): void }): ReactElement {
  const navigator = useNavigator();
  const deletion = useRouteMutation('deleteForm', { invalidates: ['listForms'], successMessage: 'Form deleted' });
  const [isConfirming, setIsConfirming] = useState(false);

  function openBuilder(params: { formId: string } | { sourceFormId: string }): void {
    onClose();
    navigator.open('FormBuilder', params);
  }

  return (
    <Sheet title={form.title} onClose={onClose}>
      <RowGroup>
        {form.canEdit && (
          <ListRow
            title="Edit"
            subtitle="Change the due date, or send it to more families"
            icon={Pencil}
            onPress={() => openBuilder({ formId: form.id })}
          />
        )}
        <ListRow
          title="Copy to a new form"
          icon={Copy}
          tone="blue"
          onPress={() => openBuilder({ sourceFormId: form.id })}
        />
        {form.canEdit && !form.isFrozen && (
          <ListRow title="Delete" icon={Trash} tone="red" onPress={() => setIsConfirming(true)} />
        )}
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet
          title="Delete this form?"
          message="Families will no longer see it, and no reminders will go out."
          confirmLabel="Delete form"
          isDestructive
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate({ formId: form.id }, { onSuccess: navigator.goBack })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Sheet>
  );
}

export function FormActions({ form }: { form: FormDetails }): ReactElement {
  const canWrite = useProfile().organisation.subscriptionAccess === 'full';
  const csvExport = useShareExport((api) => api.exportFormCsv({ formId: form.id }));
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={csvExport.isPending ? 'Exporting…' : 'Export CSV'}
        icon={Table}
        disabled={csvExport.isPending}
        onPress={() => csvExport.mutate()}
      />
      {canWrite && <IconButton icon={Ellipsis} label="Form actions" onPress={() => setIsOpen(true)} />}
      {isOpen && <FormActionsSheet form={form} onClose={() => setIsOpen(false)} />}
    </>
  );
}
