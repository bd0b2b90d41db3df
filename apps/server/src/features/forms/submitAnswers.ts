import type { RouteInput } from '@childcare/core/api/routes.ts';
import { createAnswersBody, getAnswerErrors, normalizeAnswers } from '@childcare/core/forms/answers.ts';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { ConflictError, InvalidInputError } from '../../http/errors.ts';
import type { ActorContext } from '../../http/handler.ts';
import { markNotificationsRead } from '../notifications/readNotifications.ts';
import { insertParentInput } from '../parentInput/insertParentInput.ts';
import { lockForm } from './lockForm.ts';
import { getAssignment } from './readAssignments.ts';

export async function submitAnswers(context: ActorContext, input: RouteInput<'submitAnswers'>): Promise<object> {
  const { database, now } = context;
  const { assignmentId } = input;
  const { formId } = await getAssignment(context, input);
  await lockForm(database, formId);
  // Read again, to see the edit or the submission that the lock waited for.
  const { title, fields, fieldsVersion, child, status, answers: storedAnswers } = await getAssignment(context, input);
  const answers = normalizeAnswers(fields, input.answers);

  if (status === 'submitted') {
    if (isDeepStrictEqual(storedAnswers, answers)) {
      return {};
    }
    throw new ConflictError('form_already_answered', `assignmentId ${assignmentId} has different submitted answers`);
  }
  if (input.fieldsVersion !== fieldsVersion) {
    throw new ConflictError(
      'form_changed',
      `fieldsVersion ${input.fieldsVersion} does not match stored version ${fieldsVersion}`,
    );
  }
  const errors = getAnswerErrors(fields, answers);
  if (Object.keys(errors).length > 0) {
    throw new InvalidInputError('invalid_input', `invalid answers: ${Object.keys(errors).join(', ')}`, errors);
  }

  const docId = randomUUID();
  await insertParentInput(context, { docId, childId: child.id, title, body: createAnswersBody(fields, answers) });
  await database
    .updateTable('formAssignment')
    .set({ status: 'submitted', answers: JSON.stringify(answers), submittedAt: now, docId })
    .where('id', '=', assignmentId)
    .execute();
  await markNotificationsRead(context, formId);
  return {};
}
