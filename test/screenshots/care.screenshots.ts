import { defineScreenshots } from '../support/browser/defineScreenshots.ts';
import { openAsDemoUser } from '../support/browser/scenarios.ts';

const openCareLog = openAsDemoUser('educator', 'care-log', '8 children here');

async function openCategory(context, name) {
  await openCareLog(context);
  await context.page.getByRole('radio', { name }).click();
}

defineScreenshots({
  async 'care-meal'(context) {
    await openCareLog(context);
    await context.page.getByRole('checkbox', { name: 'Aarav: All' }).click();
    await context.page.getByRole('checkbox', { name: 'Evie: Some' }).click();
  },

  async 'care-recorded-today'(context) {
    await openCareLog(context);
    await context.page
      .getByRole('button', { name: /^Remove / })
      .nth(6)
      .scrollIntoViewIfNeeded();
  },

  async 'care-details'(context) {
    await openCareLog(context);
    await context.page.getByText('Add what was served').click();
    await context.page.getByText('Meal details').waitFor();
  },

  'care-toileting': (context) => openCategory(context, 'Toileting'),

  async 'care-bottle'(context) {
    await openCategory(context, 'Bottle');
    await context.page.getByLabel('Aarav: millilitres').fill('900');
  },

  async 'care-sleep-offline'(context) {
    await openCategory(context, 'Sleep');
    await context.page.context().setOffline(true);
    await context.page.getByRole('checkbox', { name: 'Aarav: Start sleep' }).click();
    await context.page.getByRole('button', { name: 'Save for 1 child' }).click();
    await context.page.getByText('Check by').waitFor();
  },

  'care-parent-home': openAsDemoUser('parent', './', 'Mia in'),

  async 'care-daily-report'(context) {
    await openAsDemoUser('parent', './', 'Mia in')(context);
    await context.page.getByRole('button', { name: /^Mia in/ }).click();
    await context.page.getByText('Times and care').waitFor();
  },
});
