import { answerForm, buildAnswersInput, getOwnAssignment, sendForm } from '@childcare/test-support/factories/forms.ts';

async function createAnsweredFormInput(fixture, server) {
  const form = await sendForm(server, fixture);
  await answerForm(server, fixture.parent, form);
  return { formId: form.formId };
}

export default {
  saveForm: {
    caller: 'educator',
    newIdPaths: ['fields.0.id', 'fields.1.id', 'fields.2.id'],
    createInput: (fixture, server) => sendForm(server, fixture),
  },
  deleteForm: {
    caller: 'educator',
    createInput: async (fixture, server) => ({ formId: (await sendForm(server, fixture)).formId }),
  },
  listForms: {
    caller: 'educator',
    async createInput(fixture, server) {
      await sendForm(server, fixture);
      return { roomId: fixture.room.id };
    },
  },
  getForm: { caller: 'educator', createInput: createAnsweredFormInput },
  listFormResponses: { caller: 'educator', createInput: createAnsweredFormInput },
  sendFormReminder: { caller: 'educator', createInput: createAnsweredFormInput },
  exportFormCsv: { caller: 'educator', createInput: createAnsweredFormInput },
  listAssignments: {
    caller: 'parent',
    async createInput(fixture, server) {
      await sendForm(server, fixture);
      return { childId: fixture.ownChild.id };
    },
  },
  listUnansweredAssignments: {
    caller: 'parent',
    permittedOutsiders: ['otherFamilyParent'],
    async createInput(fixture, server) {
      await sendForm(server, fixture);
      return {};
    },
  },
  getAssignment: {
    caller: 'parent',
    async createInput(fixture, server) {
      return { assignmentId: (await answerForm(server, fixture.parent, await sendForm(server, fixture))).id };
    },
  },
  submitAnswers: {
    caller: 'parent',
    newIdPaths: ['answers.0.fieldId', 'answers.1.fieldId', 'answers.2.fieldId'],
    async createInput(fixture, server) {
      return buildAnswersInput(await getOwnAssignment(server, fixture.parent, await sendForm(server, fixture)));
    },
  },
};
