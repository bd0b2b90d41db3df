import { getShortName } from '@childcare/core/people/child.ts';
import { guardianInviteSchema, type GuardianInvite } from '@childcare/core/people/person.ts';
import type { ReactElement } from 'react';
import { FormScreen } from '../../api/FormScreen';
import { useRouteMutation } from '../../api/useRouteMutation';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useSchemaForm } from '../../api/useSchemaForm';
import { useNavigator } from '../../navigation/useNavigator';
import { RowGroup } from '../../ui/Card';
import { FormField } from '../../ui/FormField';
import { EMAIL_INPUT_PROPS, FormTextField } from '../../ui/FormTextField';
import { SwitchRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { RESTRICTED_ROW_PROPS } from './GuardianSection';
import { PEOPLE_ROUTE_NAMES } from './peopleRouteNames';

export function InviteGuardianScreen({ childId }: { childId: string }): ReactElement {
  const navigator = useNavigator();
  const child = useRouteQuery('getChild', { childId }).data?.child;
  const inviteGuardian = useRouteMutation('inviteGuardian', {
    invalidates: PEOPLE_ROUTE_NAMES,
    successMessage: 'Guardian added',
  });
  const form = useSchemaForm<GuardianInvite>({
    schema: guardianInviteSchema,
    defaultValues: { name: '', email: '', phone: '', restricted: false },
    onSubmit: (values) => inviteGuardian.mutateAsync({ ...values, childId }).then(navigator.goBack),
  });

  return (
    <FormScreen title="Invite a guardian" submitLabel="Send invite" form={form}>
      <Text color="textSecondary">
        Whoever has this e-mail address will see {child ? getShortName(child) : 'this child'}’s stories and photos, so
        check it carefully. A sibling’s guardian is linked without a second invite.
      </Text>
      <FormTextField control={form.control} name="name" label="Name" autoCapitalize="words" autoComplete="off" />
      <FormTextField control={form.control} name="email" label="E-mail" {...EMAIL_INPUT_PROPS} autoComplete="off" />
      <FormTextField
        control={form.control}
        name="phone"
        label="Phone"
        hint="Shown on the roll call for emergencies"
        inputMode="tel"
        autoComplete="off"
      />
      <RowGroup>
        <FormField control={form.control} name="restricted">
          {({ value, onChange }) => <SwitchRow {...RESTRICTED_ROW_PROPS} value={value} onChange={onChange} />}
        </FormField>
      </RowGroup>
    </FormScreen>
  );
}
