import { boolean, number, object, string, type AnyObject, type InferType, type StringSchema } from 'yup';

function requiredForProvider(providerName: string): StringSchema<string, AnyObject, '', 'd'> {
  return string()
    .defined()
    .default('')
    .when('BILLING_PROVIDER', {
      is: providerName,
      then: (field) => field.required(`\${path} is required with BILLING_PROVIDER=${providerName}`),
    });
}

const environmentSchema = object({
  DATABASE_URL: string().required(),
  PUBLIC_URL: string()
    .required()
    .matches(/^https?:\/\/[^/]+$/, 'PUBLIC_URL must be an origin, such as https://app.example.com'),
  SIGNING_SECRET: string().required().min(32),
  MEDIA_DIRECTORY: string().required(),
  SMTP_URL: string()
    .required()
    .matches(/^smtps?:\/\//, 'SMTP_URL must start with smtp:// or smtps://'),
  MAIL_FROM: string().required(),
  EXPO_ACCESS_TOKEN: string().optional(),
  BILLING_PROVIDER: string()
    .required()
    .oneOf(['stripe', 'invoice'] as const),
  STRIPE_SECRET_KEY: requiredForProvider('stripe'),
  STRIPE_WEBHOOK_SECRET: requiredForProvider('stripe'),
  STRIPE_PRICE_ID: requiredForProvider('stripe'),
  INVOICE_PAYMENT_DETAILS: requiredForProvider('invoice'),
  HOST: string().default('127.0.0.1'),
  PORT: number().integer().min(1).max(65535).default(3000),
  ALLOW_SIGN_UP: boolean().default(true),
});

export type Configuration = InferType<typeof environmentSchema>;

/** Throws a ValidationError whose `errors` name every missing or invalid variable. */
export function readConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  return environmentSchema.validateSync({ ...environment }, { abortEarly: false, stripUnknown: true });
}
