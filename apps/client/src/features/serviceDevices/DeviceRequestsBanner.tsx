import { formatCount } from '@childcare/core/text/formatCount.ts';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactElement } from 'react';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useNavigator } from '../../navigation/useNavigator';
import { Banner } from '../../ui/Banner';

export function DeviceRequestsBanner(): ReactElement | null {
  const navigator = useNavigator();
  const requestCount = useRouteQuery('listServiceDevices', {}).data?.devices.filter(
    ({ status }) => status === 'requested',
  ).length;
  if (!requestCount) {
    return null;
  }
  return (
    <Banner
      icon={TabletSmartphone}
      tone="amber"
      message={`${formatCount(requestCount, 'device is', 'devices are')} asking for approval`}
      onPress={() => navigator.open('ServiceDevices')}
    />
  );
}
