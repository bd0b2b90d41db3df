import type { RouteName } from '@childcare/core/api/routes.ts';

/** The routes to refetch after any change to a child or a person. */
export const PEOPLE_ROUTE_NAMES: RouteName[] = [
  'listRoomChildren',
  'listRoomGuardians',
  'getRoomAttendance',
  'listChildren',
  'getChild',
  'listPeople',
  'getPerson',
];
