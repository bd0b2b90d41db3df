import type { TemplateDetails } from '@childcare/core/templates/template.ts';
import { randomUUID } from 'node:crypto';
import type { Database } from '../../database/database.ts';

const BUILT_IN_TEMPLATES: Omit<TemplateDetails, 'archived'>[] = [
  {
    name: 'Learning story',
    docType: 'learning_story',
    bodySkeleton: [
      { heading: 'What happened', prompt: 'Tell the story as you saw it, with the children’s own words…' },
      { heading: 'What learning did we see?', prompt: 'Describe the thinking, skills and dispositions you noticed…' },
      { heading: 'Where to next?', prompt: 'How will you build on this interest?' },
      { heading: 'A question for home', prompt: 'Invite the family to share what they have seen…' },
    ],
  },
  {
    name: 'Jotting',
    docType: 'observation',
    bodySkeleton: [
      { heading: 'What I noticed', prompt: 'A sentence or two, while it is fresh…' },
      { heading: 'Why it matters', prompt: 'Is this new, growing or worth watching?' },
    ],
  },
  {
    name: 'Anecdotal record',
    docType: 'observation',
    bodySkeleton: [
      { heading: 'Setting', prompt: 'Where and when was it, and who was nearby?' },
      { heading: 'What happened', prompt: 'In the past tense, record only what you saw and heard…' },
      { heading: 'Analysis of learning', prompt: 'What does this show the child knows, can do and understands?' },
      { heading: 'Follow-up', prompt: 'What will you plan, offer or look for next?' },
    ],
  },
  {
    name: 'Daily update',
    docType: 'daily_update',
    bodySkeleton: [
      { heading: 'Our day', prompt: 'What did the children explore, make and talk about?' },
      { heading: 'Children’s voices', prompt: 'Something a child said, asked or showed you…' },
      { heading: 'Ask me about', prompt: 'A conversation starter for the trip home…' },
      { heading: 'Reminders', prompt: 'Anything to bring or know for tomorrow?' },
    ],
  },
  {
    name: 'Critical reflection',
    docType: 'reflection',
    bodySkeleton: [
      { heading: 'What happened', prompt: 'Describe the moment, routine or decision…' },
      { heading: 'Why did it happen this way?', prompt: 'Which beliefs, habits or theories shaped what you did?' },
      { heading: 'Other perspectives', prompt: 'Who was advantaged, and whose voice was missing?' },
      { heading: 'What will we change?', prompt: 'Name one action, who will take it, and when you will review it…' },
    ],
  },
];

/** Gives a new organisation its own editable copy of the built-in templates. */
export async function installBuiltInTemplates(database: Database, orgId: string): Promise<void> {
  const rows = BUILT_IN_TEMPLATES.map((template) => ({
    ...template,
    id: randomUUID(),
    orgId,
    bodySkeleton: JSON.stringify(template.bodySkeleton),
  }));
  await database.insertInto('template').values(rows).execute();
}
