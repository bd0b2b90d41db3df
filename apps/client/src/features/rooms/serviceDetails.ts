import type { Profile } from '@childcare/core/accounts/profile.ts';
import type { Service } from '@childcare/core/organisation/organisation.ts';

export function findRoomService({ rooms, services }: Profile, roomId: string | null | undefined): Service | undefined {
  const serviceId = rooms.find((room) => room.id === roomId)?.serviceId;
  return services.find((service) => service.id === serviceId);
}

/** The zone of the room's service; without a room, that of the user's first service. */
export function getTimeZone(profile: Profile, roomId?: string | null): string {
  return (findRoomService(profile, roomId) ?? profile.services[0])?.timeZone ?? 'Australia/Sydney';
}

/** The name in headers: the user's service, or the organisation when they have several. */
export function getServiceName({ services, organisation }: Profile): string {
  return services.length === 1 && services[0] ? services[0].name : organisation.name;
}
