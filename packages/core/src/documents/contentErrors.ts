import { ValidationError } from 'yup';
import { documentContentSchema, type DocumentContent } from './documentContent.ts';

export type ContentErrors = Partial<Record<keyof DocumentContent, string>>;

/** The limits that `content` exceeds, as one message in the user's words for each top-level field. */
export function getContentErrors(content: DocumentContent): ContentErrors {
  try {
    documentContentSchema.validateSync(content, { abortEarly: false });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    return Object.fromEntries(error.inner.map(({ path = '', message }) => [path.replace(/\W.*/, ''), message]));
  }
}
