import Circle from 'lucide-react-native/icons/circle';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { usePagedRouteQuery, useRouteQuery } from '../../api/useRouteQuery';
import { useProfile } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

/** An admin's first steps. It disappears once all are done. */
export function SetUpChecklist(): ReactElement | null {
  const { rooms, services } = useProfile();
  const navigator = useNavigator();
  const children = usePagedRouteQuery('listChildren', {}).data;
  const staff = usePagedRouteQuery('listPeople', { group: 'staff' }).data;
  const parents = usePagedRouteQuery('listPeople', { group: 'parents' }).data;
  const register = useRouteQuery('listServiceDevices', {}).data;
  if (!children || !staff || !parents || !register) {
    return null;
  }

  const needsEducators = services.some((service) => service.type === 'centre');
  const steps = [
    {
      title: 'Add a room',
      subtitle: 'Such as Babies or Kinder',
      isDone: rooms.length > 0,
      open: () => navigator.open('RoomForm'),
    },
    {
      title: 'Add children',
      subtitle: 'One by one, or import a roster in People',
      isDone: children.length > 0,
      open: () => navigator.open('ChildForm'),
    },
    ...(needsEducators
      ? [
          {
            title: 'Invite educators',
            subtitle: 'Each sees their own rooms',
            isDone: staff.length > 1,
            open: () => navigator.open('InviteStaff'),
          },
        ]
      : []),
    {
      title: 'Invite families',
      subtitle: 'From each child’s profile',
      isDone: parents.length > 0,
      open: () => navigator.open('People'),
    },
    {
      title: 'Decide on service devices',
      subtitle: 'Limit photos to approved devices?',
      isDone: register.isEnforced !== null,
      open: () => navigator.open('ServiceDevices'),
    },
  ];
  if (steps.every((step) => step.isDone)) {
    return null;
  }

  return (
    <Section title="Get set up">
      <RowGroup>
        {steps.map(({ title, subtitle, isDone, open }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={isDone ? 'Done' : subtitle}
            icon={isDone ? Check : Circle}
            tone={isDone ? 'green' : 'neutral'}
            onPress={open}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
