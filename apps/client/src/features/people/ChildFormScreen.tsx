import { childDetailsSchema, WEEKDAY_LABELS, type Child, type ChildDetails } from '@childcare/core/people/child.ts';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useState, type ReactElement } from 'react';
import { FormScreen } from '../../api/FormScreen';
import { QueryBoundary } from '../../api/QueryBoundary';
import { useRouteMutation } from '../../api/useRouteMutation';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useSchemaForm } from '../../api/useSchemaForm';
import { useDevice, useProfile } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { Button } from '../../ui/Button';
import { RadioGroup } from '../../ui/Choice';
import { DateTimeField } from '../../ui/DateTimeField';
import { EmptyState } from '../../ui/EmptyState';
import { FormField } from '../../ui/FormField';
import { FormTextField } from '../../ui/FormTextField';
import { MultiChoiceChips } from '../../ui/MultiChoiceChips';
import { Screen } from '../../ui/Screen';
import { SelectField } from '../../ui/Select';
import { useRoomOptions } from '../rooms/useRoomOptions';
import { useRoomSelection } from '../rooms/useRoomSelection';
import { useToday } from '../rooms/useToday';
import { PEOPLE_ROUTE_NAMES } from './peopleRouteNames';
import { PHOTO_CONSENT_OPTIONS } from './photoConsentOptions';

const WEEKDAY_OPTIONS = WEEKDAY_LABELS.map((label, index) => ({ value: index + 1, label }));
const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'off' } as const;
const EMPTY_DETAILS: Omit<ChildDetails, 'roomId'> = {
  firstName: '',
  lastName: '',
  preferredName: '',
  birthDate: '',
  photoConsent: 'own_family',
  bookedWeekdays: [1, 2, 3, 4, 5],
  alertText: '',
  notes: '',
};

function ChildForm({ child, roomId }: { child?: Child; roomId?: string }): ReactElement {
  const navigator = useNavigator();
  const roomOptions = useRoomOptions();
  const selectedRoomId = useRoomSelection().room?.id;
  const today = useToday();
  const [newChildId] = useState(useDevice().createId);
  const childId = child?.id ?? newChildId;
  const saveChild = useRouteMutation('saveChild', { invalidates: PEOPLE_ROUTE_NAMES, successMessage: 'Child saved' });
  const form = useSchemaForm<ChildDetails>({
    schema: childDetailsSchema,
    defaultValues: child ?? { ...EMPTY_DETAILS, roomId: roomId ?? selectedRoomId },
    async onSubmit(values) {
      await saveChild.mutateAsync({ ...values, childId });
      // A new child's profile is where their family is invited.
      return child ? navigator.goBack() : navigator.replace('Child', { childId });
    },
  });
  const { control } = form;

  return (
    <FormScreen title={child ? 'Edit child' : 'New child'} submitLabel="Save child" form={form}>
      <FormTextField control={control} name="firstName" label="First name" {...NAME_INPUT_PROPS} />
      <FormTextField control={control} name="lastName" label="Last name" {...NAME_INPUT_PROPS} />
      <FormTextField
        control={control}
        name="preferredName"
        label="Preferred name"
        hint="Add any nickname that educators write, so it’s hidden from other families too"
        {...NAME_INPUT_PROPS}
      />
      <FormField control={control} name="birthDate">
        {(field) => <DateTimeField mode="date" label="Date of birth" maxDate={today} {...field} />}
      </FormField>
      <FormField control={control} name="roomId">
        {(field) => <SelectField label="Room" options={roomOptions} {...field} />}
      </FormField>
      <FormField control={control} name="bookedWeekdays">
        {(field) => <MultiChoiceChips label="Booked days" options={WEEKDAY_OPTIONS} {...field} />}
      </FormField>
      <FormField control={control} name="photoConsent">
        {(field) => (
          <RadioGroup label="Photo consent on the enrolment form" options={PHOTO_CONSENT_OPTIONS} {...field} />
        )}
      </FormField>
      <FormTextField
        control={control}
        name="alertText"
        label="Alert"
        hint="Allergies or collection restrictions. Educators see this before signing the child out"
        multiline
      />
      <FormTextField control={control} name="notes" label="Notes" hint="For staff only" multiline />
    </FormScreen>
  );
}

function ExistingChildForm({ childId }: { childId: string }): ReactElement {
  const query = useRouteQuery('getChild', { childId });
  if (query.data) {
    return <ChildForm child={query.data.child} />;
  }
  return (
    <Screen title="Edit child">
      <QueryBoundary query={query} subject="this child">
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}

export function ChildFormScreen({ childId, roomId }: { childId?: string; roomId?: string }): ReactElement {
  const hasRooms = useProfile().rooms.length > 0;
  const navigator = useNavigator();
  if (!hasRooms) {
    return (
      <Screen title="New child">
        <EmptyState
          icon={DoorOpen}
          title="Add a room first"
          message="Every child belongs to a room."
          action={<Button label="Add a room" onPress={() => navigator.open('RoomForm')} />}
        />
      </Screen>
    );
  }
  return childId ? <ExistingChildForm childId={childId} /> : <ChildForm roomId={roomId} />;
}
