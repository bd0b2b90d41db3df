import { object } from 'yup';
import {
  booleanField,
  emptySchema,
  enumField,
  idField,
  listField,
  requiredTextField,
  stringField,
  timestampField,
} from '../api/fields.ts';
import { ADMIN_ROLES, STAFF_ROLES, type RouteTable } from '../api/route.ts';
import { DEVICE_STATUSES } from './serviceDevice.ts';

export const deviceRequestSchema = object({ name: requiredTextField(80, 'Give this device a name') });

export const serviceDeviceRoutes = {
  listServiceDevices: {
    summary: 'List the device register. An educator gets only the calling device',
    method: 'GET',
    path: '/service-devices',
    roles: STAFF_ROLES,
    ignoresSubscription: true,
    input: emptySchema,
    output: object({
      /** Null until an admin has chosen. */
      isEnforced: booleanField().nullable(),
      devices: listField(
        object({
          id: idField(),
          name: stringField(),
          status: enumField(DEVICE_STATUSES),
          requesterName: stringField(),
          changedAt: timestampField(),
          isCurrent: booleanField(),
        }),
      ),
    }),
  },
  requestDeviceApproval: {
    summary: 'Ask for the calling device to be approved. An admin’s own request is approved at once',
    method: 'POST',
    path: '/service-devices',
    roles: STAFF_ROLES,
    ignoresSubscription: true,
    input: deviceRequestSchema,
    output: emptySchema,
  },
  setDeviceStatus: {
    summary: 'Approve or revoke a device',
    method: 'PUT',
    path: '/service-devices/:serviceDeviceId',
    roles: ADMIN_ROLES,
    ignoresSubscription: true,
    input: object({ serviceDeviceId: idField(), status: enumField(['approved', 'revoked']) }),
    output: emptySchema,
  },
  setDeviceEnforcement: {
    summary: 'Choose whether staff need an approved device for photos and videos',
    method: 'PUT',
    path: '/organisation/device-enforcement',
    roles: ADMIN_ROLES,
    ignoresSubscription: true,
    input: object({ isEnforced: booleanField() }),
    output: emptySchema,
  },
} as const satisfies RouteTable;
