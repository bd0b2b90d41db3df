import type { ReactElement } from 'react';
import { useProfile } from '../../app/contexts';
import { AssignedFormScreen } from './answering/AssignedFormScreen';
import { AssignmentsScreen } from './answering/AssignmentsScreen';
import { FormResultsScreen } from './results/FormResultsScreen';
import { SentFormsScreen } from './results/SentFormsScreen';

export function FormsScreen(): ReactElement {
  return useProfile().role === 'parent' ? <AssignmentsScreen /> : <SentFormsScreen />;
}

export function FormDetailsScreen({ formId }: { formId: string }): ReactElement {
  return useProfile().role === 'parent' ? (
    <AssignedFormScreen formId={formId} />
  ) : (
    <FormResultsScreen formId={formId} />
  );
}
