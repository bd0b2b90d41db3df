import { formatTime } from '@childcare/core/dates/formatDate.ts';
import { getAnswerValue } from '@childcare/core/forms/answers.ts';
import { ASSIGNMENT_STATUS_LABELS } from '@childcare/core/forms/form.ts';
import { getFullName } from '@childcare/core/people/child.ts';
import { isAssignmentVisible } from '../../access/forms.ts';
import { sendCsv } from '../../csv/sendCsv.ts';
import type { Handler } from '../../http/handler.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { CHILD_NAME_SORT, selectResponses } from './readAssignments.ts';
import { getForm } from './readForms.ts';

export const exportFormCsv: Handler<'exportFormCsv'> = async (context, { formId }, { reply }) => {
  const { title, fields } = await getForm(context, { formId });
  const responses = await selectResponses(context.database)
    .innerJoin('room', 'room.id', 'child.roomId')
    .innerJoin('service', 'service.id', 'room.serviceId')
    .select(['answers', 'room.name as roomName', 'service.timeZone'])
    .where('formId', '=', formId)
    .where(isAssignmentVisible(context.actor))
    .orderBy(CHILD_NAME_SORT.expression)
    .orderBy('formAssignment.id')
    .execute();
  const header = ['Child', 'Room', 'Guardian', 'Status', 'Answered at', ...fields.map((field) => field.label)];
  const rows = responses.map(({ child, roomName, parent, status, submittedAt, timeZone, answers }) => [
    getFullName(child),
    roomName,
    parent.name,
    ASSIGNMENT_STATUS_LABELS[status],
    submittedAt && formatTime(submittedAt, timeZone, 'yyyy-MM-dd HH:mm'),
    ...fields.map((field) => getAnswerValue(field, answers ?? [])),
  ]);
  await recordAuditEvent(context, 'form.exported', formId);
  return sendCsv(reply, title, [header, ...rows]);
};
