import type { RouteName } from '@childcare/core/api/routes.ts';
import type { Answer } from '@childcare/core/forms/answers.ts';
import type { Assignment } from '@childcare/core/forms/formViews.ts';
import type { UserCollectionDefinition } from '../../storage/userCollection';
import type { WriteDefinition } from '../../sync/writeDefinition';
import type { FormDraft } from './builder/formDraft';

export const STAFF_FORM_ROUTE_NAMES: RouteName[] = ['listForms', 'getForm', 'listFormResponses'];
export const ASSIGNMENT_ROUTE_NAMES: RouteName[] = ['listAssignments', 'listUnansweredAssignments', 'getAssignment'];

/** By formId: a new form that has not been sent. */
export const formDraftCollection: UserCollectionDefinition<FormDraft> = { name: 'formDrafts', isUnsentWork: true };

/** By assignmentId. They stay until the server has the answers, so a refused submission loses nothing. */
export const answerDraftCollection: UserCollectionDefinition<Answer[]> = { name: 'answerDrafts', isUnsentWork: true };

export const submitAnswersWrite: WriteDefinition<'submitAnswers'> = {
  routeName: 'submitAnswers',
  getEntityKey: ({ assignmentId }) => `assignment:${assignmentId}`,
  invalidates: ASSIGNMENT_ROUTE_NAMES,
  async onAcknowledged({ assignmentId, answers }, _, { queryClient, getCollection }) {
    queryClient.setQueryData<Assignment>(
      ['getAssignment', { assignmentId }],
      (assignment) => assignment && { ...assignment, status: 'submitted', answers },
    );
    await getCollection(answerDraftCollection).remove(assignmentId);
  },
  onFailed: (_, { invalidateRoutes }) => void invalidateRoutes(ASSIGNMENT_ROUTE_NAMES),
};
