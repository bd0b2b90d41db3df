import type { ReactElement } from 'react';
import { QueryBoundary } from '../../api/QueryBoundary';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useProfile, useUserScope } from '../../app/contexts';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { DeviceRegister } from './DeviceRegister';
import { ThisDeviceCard } from './ThisDeviceCard';

export function ServiceDevicesScreen(): ReactElement {
  const isAdmin = useProfile().role === 'admin';
  const { refreshProfile } = useUserScope();
  const query = useRouteQuery('listServiceDevices', {});
  return (
    <Screen title="Service devices" onRefresh={() => Promise.all([query.refetch(), refreshProfile()])}>
      <Text color="textSecondary">
        Australian law limits children’s photos and videos to devices that the service supplies or authorises. Writing
        and attendance work on any device.
      </Text>
      <QueryBoundary query={query} subject="the device register">
        {(register) => (
          <>
            <ThisDeviceCard status={register.devices.find((device) => device.isCurrent)?.status} />
            {isAdmin && <DeviceRegister {...register} />}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
