import type { Profile } from '@childcare/core/accounts/profile.ts';
import type { Person } from '@childcare/core/people/person.ts';

export function getRoomNames({ rooms }: Profile, roomIds: string[]): string {
  return rooms
    .filter((room) => roomIds.includes(room.id))
    .map((room) => room.name)
    .join(', ');
}

export function describePerson(profile: Profile, person: Person): string {
  switch (person.role) {
    case 'admin':
      return 'Admin';
    case 'educator':
      return getRoomNames(profile, person.roomIds) || 'No room yet';
    case 'parent':
      return person.children.map((child) => child.name).join(', ') || 'No child linked';
  }
}
