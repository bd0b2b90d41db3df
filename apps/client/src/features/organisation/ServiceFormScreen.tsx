import { serviceDetailsSchema } from '@childcare/core/organisation/organisation.ts';
import { useState, type ReactElement } from 'react';
import type { InferType } from 'yup';
import { FormScreen } from '../../api/FormScreen';
import { useRouteMutation } from '../../api/useRouteMutation';
import { useSchemaForm } from '../../api/useSchemaForm';
import { useDevice, useProfile } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { RadioGroup } from '../../ui/Choice';
import { FormField } from '../../ui/FormField';
import { FormTextField } from '../../ui/FormTextField';
import { SelectField } from '../../ui/Select';
import { getDefaultTimeZone, SERVICE_TYPE_OPTIONS, TIME_ZONE_OPTIONS } from './serviceOptions';

export function ServiceFormScreen({ serviceId }: { serviceId?: string }): ReactElement {
  const service = useProfile().services.find(({ id }) => id === serviceId);
  const navigator = useNavigator();
  const [newServiceId] = useState(useDevice().createId);
  const saveService = useRouteMutation('saveService', { invalidates: ['getProfile'], successMessage: 'Service saved' });
  const form = useSchemaForm<InferType<typeof serviceDetailsSchema>>({
    schema: serviceDetailsSchema,
    defaultValues: service ?? { name: '', type: 'centre', timeZone: getDefaultTimeZone(), phone: '' },
    onSubmit: (values) =>
      saveService.mutateAsync({ ...values, serviceId: service?.id ?? newServiceId }).then(navigator.goBack),
  });

  return (
    <FormScreen title={service ? 'Edit service' : 'New service'} submitLabel="Save service" form={form}>
      <FormTextField control={form.control} name="name" label="Service name" autoCapitalize="words" />
      <FormField control={form.control} name="type">
        {(field) => <RadioGroup label="Type of service" options={SERVICE_TYPE_OPTIONS} {...field} />}
      </FormField>
      <FormField control={form.control} name="timeZone">
        {(field) => (
          <SelectField
            label="Time zone"
            hint="Decides when the service’s day begins and ends"
            options={TIME_ZONE_OPTIONS}
            {...field}
          />
        )}
      </FormField>
      <FormTextField
        control={form.control}
        name="phone"
        label="Phone"
        hint="Families see this for anything urgent"
        inputMode="tel"
      />
    </FormScreen>
  );
}
