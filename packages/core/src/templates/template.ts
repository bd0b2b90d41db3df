import { object, type InferType } from 'yup';
import { booleanField, enumField, idField, listField, requiredTextField, textField } from '../api/fields.ts';
import { DOCUMENT_TYPES } from '../documents/document.ts';

export const MAX_SECTION_COUNT = 20;

/** `heading` goes into the body. `prompt` is only a placeholder under it, so it never reaches a family. */
const templateSectionSchema = object({
  heading: requiredTextField(120, 'Enter a heading'),
  prompt: textField(300).trim(),
});

export const templateDetailsSchema = object({
  name: requiredTextField(80, 'Enter the template’s name'),
  docType: enumField(DOCUMENT_TYPES),
  bodySkeleton: listField(templateSectionSchema).max(MAX_SECTION_COUNT, `Use ${MAX_SECTION_COUNT} sections at most`),
  archived: booleanField(),
});

export const templateSchema = templateDetailsSchema.shape({ id: idField() });

export type TemplateSection = InferType<typeof templateSectionSchema>;
export type TemplateDetails = InferType<typeof templateDetailsSchema>;
export type Template = InferType<typeof templateSchema>;
