import type { RouteInput } from '@childcare/core/api/routes.ts';
import { formatAge } from '@childcare/core/dates/formatDate.ts';
import { getFullName, PHOTO_CONSENT_LABELS } from '@childcare/core/people/child.ts';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { PagedList } from '../../api/PagedList';
import { usePagedRouteQuery } from '../../api/useRouteQuery';
import { useProfile } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { GroupedRow } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { useToday } from '../rooms/useToday';
import { describePerson, getRoomNames } from './describePerson';
import { PeopleRow } from './PeopleRow';

type Filter = RouteInput<'listChildren'>;

const NO_MATCHES = (
  <EmptyState icon={Search} title="Nobody matches" message="Try another name, or clear the filters." />
);

function isFiltered({ search, roomId, archived }: Filter): boolean {
  return Boolean(search || roomId || archived);
}

export function ChildList({ filter }: { filter: Filter }): ReactElement {
  const profile = useProfile();
  const navigator = useNavigator();
  const today = useToday();
  const query = usePagedRouteQuery('listChildren', filter, { keepsPreviousData: true });
  const children = query.data ?? [];
  const addButton = profile.role === 'admin' && (
    <Button label="Add the first child" icon={Plus} onPress={() => navigator.open('ChildForm')} />
  );

  return (
    <PagedList
      query={query}
      subject="children"
      width="full"
      data={children}
      keyExtractor={(child) => child.id}
      emptyState={
        isFiltered(filter) ? (
          NO_MATCHES
        ) : (
          <EmptyState
            icon={Users}
            title="No children yet"
            message="Enrolled children are listed here."
            action={addButton}
          />
        )
      }
      renderItem={({ item: child, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === children.length - 1}>
          <PeopleRow
            name={getFullName(child)}
            photoId={child.photoId}
            details={[getRoomNames(profile, [child.roomId]), formatAge(child.birthDate, today)]}
            wideDetail={PHOTO_CONSENT_LABELS[child.effectivePhotoConsent]}
            badge={child.alertText !== '' && <Badge label="Alert" tone="red" />}
            onPress={() => navigator.open('Child', { childId: child.id })}
          />
        </GroupedRow>
      )}
    />
  );
}

export function PersonList({ group, filter }: { group: 'staff' | 'parents'; filter: Filter }): ReactElement {
  const profile = useProfile();
  const navigator = useNavigator();
  const query = usePagedRouteQuery('listPeople', { ...filter, group }, { keepsPreviousData: true });
  const people = query.data ?? [];

  return (
    <PagedList
      query={query}
      subject="people"
      width="full"
      data={people}
      keyExtractor={(person) => person.id}
      emptyState={
        isFiltered(filter) ? (
          NO_MATCHES
        ) : (
          <EmptyState icon={Users} title="No parents yet" message="Parents are invited from their child’s profile." />
        )
      }
      renderItem={({ item: person, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === people.length - 1}>
          <PeopleRow
            name={person.name}
            photoId={person.photoId}
            details={[describePerson(profile, person)]}
            wideDetail={person.email}
            badge={!person.hasJoined && <Badge label="Not joined" tone="amber" />}
            onPress={() => navigator.open('Person', { userId: person.id })}
          />
        </GroupedRow>
      )}
    />
  );
}
