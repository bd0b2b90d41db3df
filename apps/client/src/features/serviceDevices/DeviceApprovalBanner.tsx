import { DEVICE_NOT_APPROVED_MESSAGE } from '@childcare/core/serviceDevices/serviceDevice.ts';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useProfile } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { Banner } from '../../ui/Banner';

export function DeviceApprovalBanner(): ReactElement | null {
  const { imageAccess } = useProfile();
  const navigator = useNavigator();
  if (imageAccess === 'permitted') {
    return null;
  }
  const message =
    imageAccess === 'requested'
      ? 'Photos and videos will work once an admin approves this device.'
      : DEVICE_NOT_APPROVED_MESSAGE;
  return <Banner icon={ImageOff} tone="blue" message={message} onPress={() => navigator.open('ServiceDevices')} />;
}
