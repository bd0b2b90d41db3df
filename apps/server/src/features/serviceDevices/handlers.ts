import type { serviceDeviceRoutes } from '@childcare/core/serviceDevices/routes.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { Handlers } from '../../http/handler.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';

export const serviceDeviceHandlers: Handlers<typeof serviceDeviceRoutes> = {
  async listServiceDevices({ database, actor }) {
    const organisation = await database
      .selectFrom('organisation')
      .select('enforcesDeviceRegister')
      .where('id', '=', actor.orgId)
      .executeTakeFirstOrThrow();
    const rows = await database
      .selectFrom('serviceDevice')
      .innerJoin('appUser', 'appUser.id', 'serviceDevice.requesterId')
      .select([
        'serviceDevice.id',
        'serviceDevice.name',
        'status',
        'deviceId',
        'changedAt',
        'appUser.name as requesterName',
      ])
      .where('serviceDevice.orgId', '=', actor.orgId)
      .$if(actor.role !== 'admin', (query) => query.where('deviceId', '=', actor.deviceId))
      .orderBy('serviceDevice.name')
      .execute();
    const devices = rows.map(({ id, name, status, requesterName, changedAt, deviceId }) => ({
      id,
      name,
      status,
      requesterName,
      changedAt: changedAt.toISOString(),
      isCurrent: deviceId === actor.deviceId,
    }));
    return { isEnforced: organisation.enforcesDeviceRegister, devices };
  },

  async requestDeviceApproval(context, { name }) {
    const { orgId, deviceId, userId, role } = context.actor;
    const values = {
      name,
      status: role === 'admin' ? 'approved' : 'requested',
      requesterId: userId,
      changedAt: context.now,
    } as const;
    const device = await context.database
      .insertInto('serviceDevice')
      .values({ orgId, deviceId, ...values })
      .onConflict((conflict) =>
        conflict.columns(['orgId', 'deviceId']).doUpdateSet(values).where('serviceDevice.status', '<>', 'approved'),
      )
      .returning('id')
      .executeTakeFirst();
    if (device) {
      await recordAuditEvent(context, `device.${values.status}`, device.id);
    }
    return {};
  },

  async setDeviceStatus(context, { serviceDeviceId, status }) {
    await context.database
      .updateTable('serviceDevice')
      .set({ status, changedAt: context.now })
      .where((eb) => eb.and({ id: serviceDeviceId, orgId: context.actor.orgId }))
      .returning('id')
      .executeTakeFirstOrThrow(() => new NotFoundError('serviceDeviceId', serviceDeviceId));
    await recordAuditEvent(context, `device.${status}`, serviceDeviceId);
    return {};
  },

  async setDeviceEnforcement(context, { isEnforced }) {
    const { orgId } = context.actor;
    await context.database
      .updateTable('organisation')
      .set({ enforcesDeviceRegister: isEnforced })
      .where('id', '=', orgId)
      .execute();
    await recordAuditEvent(context, isEnforced ? 'device_register.enforced' : 'device_register.relaxed', orgId);
    return {};
  },
};
