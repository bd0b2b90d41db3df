import type { Answer } from '@childcare/core/forms/answers.ts';
import type { AssignmentStatus, FormField } from '@childcare/core/forms/form.ts';
import type { Generated, JSONColumnType } from 'kysely';

export interface FormTables {
  form: {
    id: string;
    orgId: string;
    authorId: string;
    title: string;
    fields: JSONColumnType<FormField[]>;
    fieldsVersion: Generated<number>;
    dueAt: Date;
    createdAt: Date;
  };
  formAssignment: {
    id: Generated<string>;
    orgId: string;
    formId: string;
    parentId: string;
    childId: string;
    status: Generated<AssignmentStatus>;
    answers: JSONColumnType<Answer[] | null, string | undefined>;
    docId: string | null;
    createdAt: Date;
    submittedAt: Date | null;
    remindedAt: Date | null;
    hasAdvanceReminder: Generated<boolean>;
    hasDueReminder: Generated<boolean>;
  };
}
