import { signUpSchema, type SignUpDetails } from '@childcare/core/accounts/session.ts';
import { TRIAL_DAY_COUNT } from '@childcare/core/subscription/subscriptionAccess.ts';
import { useState, type ReactElement } from 'react';
import { useSchemaForm } from '../../api/useSchemaForm';
import { useServices } from '../../app/contexts';
import { Button } from '../../ui/Button';
import { RadioGroup } from '../../ui/Choice';
import { FieldError } from '../../ui/Field';
import { FormField } from '../../ui/FormField';
import { EMAIL_INPUT_PROPS, FormTextField } from '../../ui/FormTextField';
import { Screen } from '../../ui/Screen';
import { SelectField } from '../../ui/Select';
import { getDefaultTimeZone, SERVICE_TYPE_OPTIONS, TIME_ZONE_OPTIONS } from '../organisation/serviceOptions';
import { AccountHeading } from './AccountHeading';
import { EmailCodeForm, NEW_PASSWORD_PROPS } from './EmailCodeForm';

export function SignUpScreen(): ReactElement {
  const { sessions, publicApi } = useServices();
  const [details, setDetails] = useState<SignUpDetails>();
  const form = useSchemaForm<SignUpDetails>({
    schema: signUpSchema,
    defaultValues: {
      organisationName: '',
      serviceType: 'centre',
      timeZone: getDefaultTimeZone(),
      name: '',
      email: '',
      password: '',
    },
    async onSubmit(values) {
      await publicApi.requestEmailCode({ email: values.email, purpose: 'sign_up' });
      setDetails(values);
    },
  });
  const { control } = form;

  return (
    <Screen title="Create an organisation" width="form">
      {details ? (
        <EmailCodeForm
          email={details.email}
          purpose="sign_up"
          onSubmit={({ code }) =>
            sessions.signIn((device) => publicApi.createOrganisation({ ...details, code, device }))
          }
          onChangeEmail={() => setDetails(undefined)}
        />
      ) : (
        <>
          <AccountHeading
            title="Set up your service"
            message={`Free for ${TRIAL_DAY_COUNT} days, with no card needed.`}
          />
          <FormTextField control={control} name="organisationName" label="Service name" autoCapitalize="words" />
          <FormField control={control} name="serviceType">
            {(field) => <RadioGroup label="Type of service" options={SERVICE_TYPE_OPTIONS} {...field} />}
          </FormField>
          <FormField control={control} name="timeZone">
            {(field) => <SelectField label="Time zone" options={TIME_ZONE_OPTIONS} {...field} />}
          </FormField>
          <FormTextField control={control} name="name" label="Your name" autoComplete="name" autoCapitalize="words" />
          <FormTextField control={control} name="email" label="Your e-mail" {...EMAIL_INPUT_PROPS} />
          <FormTextField
            control={control}
            name="password"
            label="Choose a password"
            onSubmitEditing={form.submit}
            {...NEW_PASSWORD_PROPS}
          />
          <FieldError message={form.errorMessage} />
          <Button label="Continue" isLoading={form.isSubmitting} onPress={form.submit} />
        </>
      )}
    </Screen>
  );
}
