import { object, type InferType } from 'yup';
import { booleanField, idField, listField, requiredTextField, textField } from '../api/fields.ts';

export const frameworkDetailsSchema = object({
  code: requiredTextField(30, 'Enter a short code'),
  name: requiredTextField(200, 'Enter the framework’s name'),
  attribution: textField(1000).trim(),
  archived: booleanField(),
});

export const outcomeDetailsSchema = object({
  code: requiredTextField(30, 'Enter a short code'),
  title: requiredTextField(500, 'Enter the outcome'),
  parentOutcomeId: idField().nullable(),
  archived: booleanField(),
});

export const outcomeSchema = outcomeDetailsSchema.shape({ id: idField() });
export const frameworkSchema = frameworkDetailsSchema.shape({ id: idField(), outcomes: listField(outcomeSchema) });

export type FrameworkDetails = InferType<typeof frameworkDetailsSchema>;
export type OutcomeDetails = InferType<typeof outcomeDetailsSchema>;
export type Framework = InferType<typeof frameworkSchema>;
export type Outcome = InferType<typeof outcomeSchema>;
