import { staffInviteSchema, type StaffInvite } from '@childcare/core/people/person.ts';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormScreen } from '../../api/FormScreen';
import { useRouteMutation } from '../../api/useRouteMutation';
import { useSchemaForm } from '../../api/useSchemaForm';
import { useNavigator } from '../../navigation/useNavigator';
import { RadioGroup, type Option } from '../../ui/Choice';
import { FormField } from '../../ui/FormField';
import { EMAIL_INPUT_PROPS, FormTextField } from '../../ui/FormTextField';
import { MultiChoiceChips } from '../../ui/MultiChoiceChips';
import { useRoomOptions } from '../rooms/useRoomOptions';
import { PEOPLE_ROUTE_NAMES } from './peopleRouteNames';

const ROLE_OPTIONS: Option<StaffInvite['role']>[] = [
  { value: 'educator', label: 'Educator', description: 'Sees the children and families of their own rooms.' },
  { value: 'admin', label: 'Admin', description: 'Sees and manages the whole organisation.' },
];

export function InviteStaffScreen(): ReactElement {
  const navigator = useNavigator();
  const roomOptions = useRoomOptions();
  const inviteStaff = useRouteMutation('inviteStaff', {
    invalidates: PEOPLE_ROUTE_NAMES,
    successMessage: 'Invite sent',
  });
  const form = useSchemaForm<StaffInvite>({
    schema: staffInviteSchema,
    defaultValues: {
      name: '',
      email: '',
      phone: '',
      role: 'educator',
      roomIds: roomOptions.length === 1 ? roomOptions.map(({ value }) => value) : [],
    },
    onSubmit: (values) => inviteStaff.mutateAsync(values).then(navigator.goBack),
  });
  const role = useWatch({ control: form.control, name: 'role' });

  return (
    <FormScreen title="Invite an educator" submitLabel="Send invite" form={form}>
      <FormTextField control={form.control} name="name" label="Name" autoCapitalize="words" autoComplete="off" />
      <FormTextField control={form.control} name="email" label="E-mail" {...EMAIL_INPUT_PROPS} autoComplete="off" />
      <FormField control={form.control} name="role">
        {(field) => <RadioGroup label="Role" options={ROLE_OPTIONS} {...field} />}
      </FormField>
      {role === 'educator' && roomOptions.length > 0 && (
        <FormField control={form.control} name="roomIds">
          {(field) => <MultiChoiceChips label="Rooms" options={roomOptions} {...field} />}
        </FormField>
      )}
    </FormScreen>
  );
}
