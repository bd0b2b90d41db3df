import { ROLE_LABELS } from '@childcare/core/accounts/profile.ts';
import type { Person } from '@childcare/core/people/person.ts';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { QueryBoundary } from '../../api/QueryBoundary';
import { useRouteMutation } from '../../api/useRouteMutation';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useProfile } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { MultiChoiceChips } from '../../ui/MultiChoiceChips';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useRoomOptions } from '../rooms/useRoomOptions';
import { ArchiveButton } from './ArchiveButton';
import { callPhoneNumber } from './callPhoneNumber';
import { PEOPLE_ROUTE_NAMES } from './peopleRouteNames';
import { ProfileHeader } from './ProfileHeader';

function EducatorRooms({ person }: { person: Person }): ReactElement {
  const options = useRoomOptions();
  const setRooms = useRouteMutation('setEducatorRooms', {
    invalidates: PEOPLE_ROUTE_NAMES,
    successMessage: 'Rooms saved',
  });
  return (
    <MultiChoiceChips
      label="Rooms"
      hint="They see the children, families and documents of these rooms."
      options={options}
      value={setRooms.isPending ? setRooms.variables.roomIds : person.roomIds}
      onChange={(roomIds) => setRooms.mutate({ userId: person.id, roomIds })}
    />
  );
}

function PersonProfile({ person }: { person: Person }): ReactElement {
  const profile = useProfile();
  const navigator = useNavigator();
  const resendInvite = useRouteMutation('resendInvite', { invalidates: [], successMessage: 'Invite sent' });
  const setArchived = useRouteMutation('setPersonArchived', { invalidates: PEOPLE_ROUTE_NAMES });
  const isAdmin = profile.role === 'admin';
  const userId = person.id;

  return (
    <>
      <ProfileHeader
        name={person.name}
        subtitle={ROLE_LABELS[person.role]}
        isArchived={person.archived}
        subject={{ subjectType: 'person', subjectId: userId }}
        photoId={person.photoId}
      />
      <RowGroup>
        <ListRow title={person.email} subtitle="E-mail" icon={Mail} tone="violet" />
        {person.phone !== '' && (
          <ListRow
            title={person.phone}
            subtitle="Phone"
            icon={Phone}
            tone="blue"
            onPress={() => callPhoneNumber(person.phone)}
          />
        )}
        {isAdmin && !person.hasJoined && !person.archived && (
          <ListRow
            title="Hasn’t joined yet"
            subtitle="An invite works for 7 days, and replaces any earlier one."
            icon={Send}
            tone="amber"
            trailing={
              <Button
                label="Send invite"
                variant="secondary"
                isCompact
                isLoading={resendInvite.isPending}
                onPress={() => resendInvite.mutate({ userId })}
              />
            }
          />
        )}
      </RowGroup>
      {isAdmin && person.role === 'educator' && <EducatorRooms person={person} />}
      {person.children.length > 0 && (
        <Section title="Children">
          <RowGroup>
            {person.children.map(({ id, name }) => (
              <ListRow
                key={id}
                title={name}
                leading={<Avatar name={name} size={44} />}
                onPress={() => navigator.open('Child', { childId: id })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {isAdmin && userId !== profile.userId && (
        <ArchiveButton
          name={person.name}
          consequence={
            person.hasJoined ? 'They are signed out everywhere and can’t sign in.' : 'Their invite stops working.'
          }
          isArchived={person.archived}
          isLoading={setArchived.isPending}
          onChange={(archived) => setArchived.mutate({ userId, archived })}
        />
      )}
    </>
  );
}

export function PersonScreen({ userId }: { userId: string }): ReactElement {
  const isAdmin = useProfile().role === 'admin';
  const navigator = useNavigator();
  const query = useRouteQuery('getPerson', { userId });
  return (
    <Screen
      title="Profile"
      onRefresh={query.refetch}
      actions={
        isAdmin &&
        query.data && (
          <Button label="Edit" variant="text" isCompact onPress={() => navigator.open('PersonForm', { userId })} />
        )
      }
    >
      <QueryBoundary query={query} subject="this profile">
        {(person) => <PersonProfile person={person} />}
      </QueryBoundary>
    </Screen>
  );
}
