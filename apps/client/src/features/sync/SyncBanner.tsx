import { formatCount } from '@childcare/core/text/formatCount.ts';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ComponentProps, ReactElement } from 'react';
import { useIsOffline } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import type { OutboxEntry } from '../../sync/outboxEntry';
import { useUnsentEntries } from '../../sync/useOutbox';
import { Banner } from '../../ui/Banner';

function getBannerProps(entries: OutboxEntry[], isOffline: boolean): ComponentProps<typeof Banner> | undefined {
  const failedCount = entries.filter((entry) => entry.status === 'failed').length;
  const savedText = `${formatCount(entries.length, 'change is', 'changes are')} saved on this device.`;
  if (failedCount > 0) {
    return {
      icon: CircleAlert,
      tone: 'red',
      message: `${formatCount(failedCount, 'change', 'changes')} couldn’t be sent.`,
    };
  }
  if (isOffline) {
    return {
      icon: CloudOff,
      tone: 'amber',
      message: entries.length > 0 ? `Offline. ${savedText}` : 'Offline. Showing what’s saved on this device.',
    };
  }
  // A write that is simply on its way gets no banner, which would shift the screen on every tap.
  if (entries.some((entry) => entry.errorCode !== null)) {
    return { icon: CloudUpload, tone: 'amber', message: `Still trying to send. ${savedText}` };
  }
  return undefined;
}

export function SyncBanner(): ReactElement | null {
  const entries = useUnsentEntries();
  const navigator = useNavigator();
  const bannerProps = getBannerProps(entries, useIsOffline());
  if (!bannerProps) {
    return null;
  }
  return <Banner {...bannerProps} onPress={entries.length > 0 ? () => navigator.open('WaitingToSend') : undefined} />;
}
