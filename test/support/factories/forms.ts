import { randomUUID } from 'node:crypto';

export const HOUR_MS = 60 * 60 * 1000;

export const TEXT_FIELD = {
  id: randomUUID(),
  type: 'text',
  label: 'What is your child enjoying at home?',
  isRequired: true,
  choices: [],
};
export const CHOICE_FIELD = {
  id: randomUUID(),
  type: 'choice',
  label: 'What should we focus on?',
  isRequired: false,
  choices: ['Making friends', 'Early numbers'],
};
export const YES_NO_FIELD = {
  id: randomUUID(),
  type: 'yes_no',
  label: 'Would you like a chat about it?',
  isRequired: true,
  choices: [],
};

/** The input of `saveForm`. */
export function buildFormInput(server, { room, dueInMs = 7 * 24 * HOUR_MS, ...values }) {
  return {
    formId: randomUUID(),
    title: 'Goals for Term 2',
    fields: [TEXT_FIELD, CHOICE_FIELD, YES_NO_FIELD],
    dueAt: new Date(server.getNow().getTime() + dueInMs).toISOString(),
    scope: 'room',
    scopeIds: room ? [room.id] : [],
    ...values,
  };
}

/** Sends a form from `educator` to `room`, and returns the input that it was sent with. */
export async function sendForm(server, { educator, room }, values = {}) {
  const input = buildFormInput(server, { room, ...values });
  await server.createApiClient(educator).saveForm(input);
  return input;
}

export async function getOwnAssignment(server, parent, { formId }) {
  return (await server.createApiClient(parent).listAssignments({ formId })).items[0];
}

/** The input of `submitAnswers`. */
export function buildAnswersInput(
  assignment,
  { text = 'Drawing insects', choice = 'Early numbers', yesNo = 'Yes' } = {},
) {
  const answers = [
    { fieldId: TEXT_FIELD.id, value: text },
    { fieldId: CHOICE_FIELD.id, value: choice },
    { fieldId: YES_NO_FIELD.id, value: yesNo },
  ];
  return { assignmentId: assignment.id, fieldsVersion: assignment.fieldsVersion, answers };
}

/** Returns the submitted assignment. */
export async function answerForm(server, parent, form, answers?) {
  const assignment = await getOwnAssignment(server, parent, form);
  await server.createApiClient(parent).submitAnswers(buildAnswersInput(assignment, answers));
  return getOwnAssignment(server, parent, form);
}
