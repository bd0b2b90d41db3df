import { getInstant } from '@childcare/core/dates/calendarDate.ts';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { getErrorCodeMessage } from '../../../api/errorMessages';
import { FormScreen } from '../../../api/FormScreen';
import { useSchemaForm, type SchemaForm } from '../../../api/useSchemaForm';
import { useUserRecords, useUserScope } from '../../../app/contexts';
import { useNavigator } from '../../../navigation/useNavigator';
import { Button } from '../../../ui/Button';
import { ConfirmSheet } from '../../../ui/ConfirmSheet';
import { useNameConfirmation } from '../../privacy/useNameConfirmation';
import { useToday } from '../../reading/useToday';
import { formDraftCollection, STAFF_FORM_ROUTE_NAMES } from '../formStorage';
import { BuilderFields } from './BuilderFields';
import { editedFormSchema, newFormSchema, type FormDraft } from './formDraft';

interface Props {
  formId: string;
  initialDraft: FormDraft;
}

/** `save` resolves to false when the author goes back to remove a child's name. */
function useSaveForm(formId: string): { save(draft: FormDraft): Promise<boolean>; sheet: ReactElement | null } {
  const { api, invalidateRoutes } = useUserScope();
  const { timeZone } = useToday();
  const { confirmNames, sheet } = useNameConfirmation('Send anyway');

  async function save({ dueDate, dueTime, ...values }: FormDraft): Promise<boolean> {
    const { title, fields, scope, scopeIds } = values;
    const text = [title, ...fields.flatMap((field) => [field.label, ...field.choices])].join('\n');
    if (!(await confirmNames(text, scope === 'child' && scopeIds.length === 1 ? scopeIds[0] : undefined))) {
      return false;
    }
    await api.saveForm({ ...values, formId, dueAt: getInstant(dueDate, dueTime, timeZone).toISOString() });
    await invalidateRoutes(STAFF_FORM_ROUTE_NAMES);
    return true;
  }
  return { save, sheet };
}

/** A long form's invalid field can be off screen, so the footer reports it too. */
function useErrorMessage({ control, errorMessage }: SchemaForm<FormDraft>): string | undefined {
  const { errors } = useFormState({ control });
  return errorMessage ?? (Object.keys(errors).length > 0 ? getErrorCodeMessage('invalid_input') : undefined);
}

/** Stores every change. It is a component so that typing re-renders nothing else. */
function DraftAutosave({ formId, form }: { formId: string; form: SchemaForm<FormDraft> }): null {
  const { getCollection, device } = useUserScope();
  const serializedDraft = JSON.stringify(useWatch({ control: form.control }));
  const [initialDraft] = useState(serializedDraft);
  const storeDraft = useEffectEvent((draft: string) => {
    const drafts = getCollection(formDraftCollection);
    if (draft !== initialDraft || drafts.store.getState()[formId]) {
      drafts
        .put(formId, JSON.parse(draft) as FormDraft)
        .catch(() => device.feedback.showToast('Couldn’t save the draft on this device', 'error'));
    }
  });
  useEffect(() => storeDraft(serializedDraft), [serializedDraft]);
  return null;
}

function DiscardDraftButton({ formId }: { formId: string }): ReactElement | null {
  const { getCollection } = useUserScope();
  const navigator = useNavigator();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!useUserRecords(formDraftCollection)[formId]) {
    return null;
  }
  return (
    <>
      <Button label="Discard draft" variant="text" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Discard this draft?"
          message="Its questions will be lost."
          confirmLabel="Discard"
          isDestructive
          onConfirm={() => void getCollection(formDraftCollection).remove(formId).then(navigator.goBack)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function NewFormBuilder({ formId, initialDraft }: Props): ReactElement {
  const { device, getCollection } = useUserScope();
  const navigator = useNavigator();
  const { save, sheet } = useSaveForm(formId);
  const form = useSchemaForm<FormDraft>({
    schema: newFormSchema,
    defaultValues: initialDraft,
    async onSubmit(draft) {
      if (await save(draft)) {
        await getCollection(formDraftCollection).remove(formId);
        device.feedback.showToast('Form sent', 'success');
        navigator.replace('Form', { formId });
      }
    },
  });
  const errorMessage = useErrorMessage(form);
  return (
    // The draft is stored, so leaving needs no confirmation.
    <FormScreen title="New form" submitLabel="Send form" form={{ ...form, errorMessage, isDirty: false }}>
      <DraftAutosave formId={formId} form={form} />
      <BuilderFields form={form} isNew />
      <DiscardDraftButton formId={formId} />
      {sheet}
    </FormScreen>
  );
}

export function SentFormEditor({ formId, initialDraft, isFrozen }: Props & { isFrozen: boolean }): ReactElement {
  const { device } = useUserScope();
  const navigator = useNavigator();
  const { save, sheet } = useSaveForm(formId);
  const form = useSchemaForm<FormDraft>({
    schema: editedFormSchema,
    defaultValues: initialDraft,
    async onSubmit(draft) {
      if (await save(isFrozen ? { ...draft, fields: initialDraft.fields } : draft)) {
        device.feedback.showToast('Form saved', 'success');
        navigator.goBack();
      }
    },
  });
  const errorMessage = useErrorMessage(form);
  return (
    <FormScreen title="Edit form" submitLabel="Save changes" form={{ ...form, errorMessage }}>
      <BuilderFields form={form} isFrozen={isFrozen} />
      {sheet}
    </FormScreen>
  );
}
