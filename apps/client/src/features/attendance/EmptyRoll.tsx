import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useProfile } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

export function EmptyRoll(): ReactElement {
  const { role, rooms } = useProfile();
  const navigator = useNavigator();
  const isAdmin = role === 'admin';
  if (rooms.length === 0) {
    return (
      <EmptyState
        icon={Users}
        title="No room yet"
        message={isAdmin ? 'Add a room, then its children.' : 'Ask your admin to add you to a room.'}
        action={isAdmin && <Button label="Add a room" onPress={() => navigator.open('RoomForm')} />}
      />
    );
  }
  return (
    <EmptyState
      icon={Users}
      title="No children in this room"
      message={isAdmin ? 'Add a child, then sign them in here.' : 'They appear here once your admin adds them.'}
      action={isAdmin && <Button label="Add a child" onPress={() => navigator.open('ChildForm')} />}
    />
  );
}
