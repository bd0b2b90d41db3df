import type { ServiceType, TimeZone } from '@childcare/core/organisation/organisation.ts';
import type { PhotoConsent } from '@childcare/core/people/child.ts';
import type { Generated } from 'kysely';

export interface PeopleTables {
  service: { id: string; orgId: string; name: string; type: ServiceType; timeZone: TimeZone; phone: Generated<string> };
  room: { id: string; orgId: string; serviceId: string; name: string; capacity: number };
  educatorRoom: { orgId: string; educatorId: string; roomId: string };
  child: {
    id: string;
    orgId: string;
    roomId: string;
    firstName: string;
    lastName: string;
    preferredName: string | null;
    birthDate: string;
    photoConsent: Generated<PhotoConsent>;
    bookedWeekdays: Generated<number[]>;
    alertText: Generated<string>;
    notes: Generated<string>;
    archived: Generated<boolean>;
  };
  profilePhoto: { id: string; orgId: string; childId: string | null; userId: string | null; jpeg: Buffer };
  guardianship: {
    orgId: string;
    parentId: string;
    childId: string;
    photoConsent: PhotoConsent | null;
    restricted: Generated<boolean>;
  };
}
