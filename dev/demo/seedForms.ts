import { addCalendarDays, getInstant } from '@childcare/core/dates/calendarDate.ts';
import type { FormFieldType } from '@childcare/core/forms/form.ts';
import { randomUUID } from 'node:crypto';
import { DEMO_TIME_ZONE, type DemoContext } from './demoContext.ts';

interface DemoForm {
  title: string;
  author: string;
  room: string;
  sentWorkdaysAgo: number;
  /** From today. */
  dueInDays: number;
  questions: [type: FormFieldType, label: string, choices?: string[]][];
  /** By guardian, in the order of `questions`. */
  answers: Record<string, string[]>;
}

// prettier-ignore
const FORMS: DemoForm[] = [
  {
    title: 'Sleep and settling', author: 'Mele Fonua', room: 'Joeys', sentWorkdaysAgo: 14, dueInDays: -9,
    questions: [['choice', 'How many naps at home?', ['One', 'Two', 'It varies']], ['text', 'What helps your child settle?']],
    answers: {
      'Sam Walker': ['One', 'His blue bunny, and a pat on the back.'],
      'Awa Diallo': ['Two', 'Being sung to. Any song will do.'],
      'Layla Aziz': ['It varies', 'A dark room and her sleeping bag.'],
    },
  },
  {
    title: 'Creek walk permission', author: 'Tom Becker', room: 'Possums', sentWorkdaysAgo: 8, dueInDays: -1,
    questions: [['yes_no', 'May your child join our walk to the creek?'], ['yes_no', 'Could you come along as a helper?']],
    answers: {
      'Sam Walker': ['Yes', 'No'], 'Wei Chen': ['Yes', 'Yes'], 'Dan Moore': ['Yes', 'No'], 'Hine Parata': ['Yes', 'Yes'],
      'Imran Khan': ['Yes', 'No'], 'Layla Aziz': ['No', 'No'],
    },
  },
  {
    title: 'Goals for this term', author: 'Priya Nair', room: 'Possums', sentWorkdaysAgo: 4, dueInDays: 4,
    questions: [
      ['text', 'What is your child enjoying at home?'],
      ['choice', 'What should we focus on?', ['Making friends', 'Early numbers', 'Doing things independently']],
      ['yes_no', 'Would you like a chat about it?'],
    ],
    answers: {
      'Jess Walker': ['Drawing insects, and helping to water the tomatoes.', 'Early numbers', 'No'],
      'Wei Chen': ['Anything with wheels. He lines them up by size.', 'Making friends', 'Yes'],
      'Dan Moore': ['Baking with her nan, especially cracking the eggs.', 'Doing things independently', 'No'],
      'Imran Khan': ['Mixing colours in the bath.', 'Making friends', 'No'],
    },
  },
];

async function seedForm(demo: DemoContext, form: DemoForm): Promise<void> {
  const formId = randomUUID();
  const fields = form.questions.map(([type, label, choices = []]) => ({
    id: randomUUID(),
    type,
    label,
    choices,
    isRequired: true,
  }));
  const dueAt = getInstant(addCalendarDays(demo.getWorkday(0), form.dueInDays), '17:00', DEMO_TIME_ZONE).toISOString();
  demo.setTime(demo.getWorkday(form.sentWorkdaysAgo), '13:10');
  await demo
    .getApi(form.author)
    .saveForm({ formId, title: form.title, fields, dueAt, scope: 'room', scopeIds: [demo.getId(form.room)] });

  for (const [index, [guardian, values]] of Object.entries(form.answers).entries()) {
    demo.setTime(demo.getWorkday(form.sentWorkdaysAgo - (index % 3)), `19:${10 + index * 7}`);
    const api = demo.getApi(guardian);
    const answers = fields.map((field, fieldIndex) => ({ fieldId: field.id, value: values[fieldIndex] ?? '' }));
    for (const { id: assignmentId, fieldsVersion } of (await api.listAssignments({ formId })).items) {
      await api.submitAnswers({ assignmentId, fieldsVersion, answers });
    }
  }
}

export async function seedForms(demo: DemoContext): Promise<void> {
  for (const form of FORMS) {
    await seedForm(demo, form);
  }
}
