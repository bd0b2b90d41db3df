import { getPlainText, type RichText } from '@childcare/core/richText/richText.ts';
import type { OutboxEntry } from '../../sync/outboxEntry';

/** The words that the author wrote in a queued write, so that they can read and copy them if it cannot be sent. */
export function getEntryText({ input }: OutboxEntry): string {
  const values = input as {
    title?: unknown;
    body?: RichText | string;
    text?: unknown;
    staffNotes?: unknown;
    answers?: object;
  };
  const body = typeof values.body === 'object' ? getPlainText(values.body) : values.body;
  return [values.title, body, values.text, values.staffNotes, ...Object.values(values.answers ?? {})]
    .filter((value) => typeof value === 'string' && value.trim() !== '')
    .join('\n\n');
}
