import { formatDate, formatDay } from '@childcare/core/dates/formatDate.ts';
import { getWeekStart, listProgramDays } from '@childcare/core/planning/followUp.ts';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Handler } from '../../http/handler.ts';
import { renderPdf } from '../../pdf/renderPdf.ts';
import { sendPdf } from '../../pdf/sendPdf.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { requireRoomSubject } from '../reports/reportSubject.ts';
import { createProgramRedactor } from './programRedaction.ts';
import { isForArchivedChildrenOnly, isInProgram } from './readFollowUps.ts';

export const exportProgramPdf: Handler<'exportProgramPdf'> = async (context, { roomId, date }, { reply }) => {
  const { name, serviceName } = await requireRoomSubject(context, roomId);
  const rows = await context.database
    .selectFrom('followUp')
    .select(['plannedOn', 'redactedTitle', 'redactedNotes'])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('followUpOutcome')
          .innerJoin('outcome', 'outcome.id', 'outcomeId')
          .select(['outcome.code', 'outcome.title'])
          .whereRef('followUpId', '=', 'followUp.id')
          .orderBy('outcome.code'),
      ).as('outcomes'),
    )
    .where(isInProgram(roomId, date))
    .where((eb) => eb.not(isForArchivedChildrenOnly))
    .orderBy(sql`created_at, id`)
    .execute();
  // The stored text can still name a child who was enrolled after it was saved.
  const redact = await createProgramRedactor(context, roomId);
  const followUps = rows.map(({ plannedOn, redactedTitle, redactedNotes, outcomes }) => ({
    plannedOn,
    outcomes,
    title: redact(redactedTitle),
    notes: redact(redactedNotes),
  }));
  const weekStart = getWeekStart(date);
  const days = listProgramDays(date, followUps).map((day) => ({ ...day, label: formatDay(day.date) }));
  const data = { subjectName: name, serviceName, period: `Week of ${formatDate(weekStart)}`, days };
  const pdf = await renderPdf(context, { templateName: 'program', data });
  await recordAuditEvent(context, 'program.exported', roomId);
  return sendPdf(reply, `Program ${name} ${weekStart}`, pdf);
};
