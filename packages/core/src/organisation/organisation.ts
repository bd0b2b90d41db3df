import { number, object, type InferType } from 'yup';
import { enumField, idField, requiredTextField, textField } from '../api/fields.ts';

export const SERVICE_TYPES = ['centre', 'family_day_care'] as const;
export type ServiceType = (typeof SERVICE_TYPES)[number];

export const TIME_ZONES = [
  'Australia/Sydney',
  'Australia/Melbourne',
  'Australia/Brisbane',
  'Australia/Adelaide',
  'Australia/Perth',
  'Australia/Hobart',
  'Australia/Darwin',
  'Australia/Broken_Hill',
  'Australia/Lord_Howe',
] as const;
export type TimeZone = (typeof TIME_ZONES)[number];

const CAPACITY_MESSAGE = 'Enter a number from 1 to 60';

export const serviceDetailsSchema = object({
  name: requiredTextField(120, 'Enter the service’s name'),
  type: enumField(SERVICE_TYPES),
  timeZone: enumField(TIME_ZONES, 'Choose a time zone'),
  phone: textField(30).trim(),
});

export const roomDetailsSchema = object({
  serviceId: idField('Choose a service'),
  name: requiredTextField(60, 'Enter the room’s name'),
  capacity: number()
    .typeError(CAPACITY_MESSAGE)
    .required(CAPACITY_MESSAGE)
    .integer(CAPACITY_MESSAGE)
    .min(1, CAPACITY_MESSAGE)
    .max(60, CAPACITY_MESSAGE),
});

export const serviceSchema = serviceDetailsSchema.shape({ id: idField() });
export const roomSchema = roomDetailsSchema.shape({ id: idField() });

export type Service = InferType<typeof serviceSchema>;
export type Room = InferType<typeof roomSchema>;
