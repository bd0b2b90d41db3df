import { contactDetailsSchema, type Person } from '@childcare/core/people/person.ts';
import type { ReactElement } from 'react';
import { FormScreen } from '../../api/FormScreen';
import { QueryBoundary } from '../../api/QueryBoundary';
import { useRouteMutation } from '../../api/useRouteMutation';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useSchemaForm } from '../../api/useSchemaForm';
import { useNavigator } from '../../navigation/useNavigator';
import { FormTextField } from '../../ui/FormTextField';
import { Screen } from '../../ui/Screen';
import { PEOPLE_ROUTE_NAMES } from './peopleRouteNames';

function PersonForm({ person }: { person: Person }): ReactElement {
  const navigator = useNavigator();
  const updatePerson = useRouteMutation('updatePerson', {
    invalidates: [...PEOPLE_ROUTE_NAMES, 'getProfile'],
    successMessage: 'Profile saved',
  });
  const form = useSchemaForm<Pick<Person, 'name' | 'phone'>>({
    schema: contactDetailsSchema,
    defaultValues: { name: person.name, phone: person.phone },
    onSubmit: (values) => updatePerson.mutateAsync({ ...values, userId: person.id }).then(navigator.goBack),
  });
  return (
    <FormScreen title="Edit profile" submitLabel="Save profile" form={form}>
      <FormTextField control={form.control} name="name" label="Name" autoCapitalize="words" autoComplete="off" />
      <FormTextField control={form.control} name="phone" label="Phone" inputMode="tel" autoComplete="off" />
    </FormScreen>
  );
}

export function PersonFormScreen({ userId }: { userId: string }): ReactElement {
  const query = useRouteQuery('getPerson', { userId });
  if (query.data) {
    return <PersonForm person={query.data} />;
  }
  return (
    <Screen title="Edit profile">
      <QueryBoundary query={query} subject="this profile">
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}
