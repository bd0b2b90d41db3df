import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../app/contexts';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

/** Says why, then asks. Only Settings passes `showsDenied`, so that a refusal is respected everywhere else. */
export function PushPermissionCard({
  showsDenied,
  style,
}: { showsDenied?: boolean } & Pick<ViewProps, 'style'>): ReactElement | null {
  const { pushService, device } = useServices();
  const permission = useStore(pushService.store, (state) => state.permission);

  if (permission === 'undetermined') {
    return (
      <Card isPadded={false} style={style}>
        <ListRow
          icon={BellRing}
          title="Get notifications"
          subtitle="Hear about messages and news when the app is closed."
          subtitleLineCount={4}
          trailing={<Button label="Turn on" isCompact onPress={() => void pushService.requestPermission()} />}
        />
      </Card>
    );
  }
  if (permission === 'denied' && showsDenied) {
    return (
      <Card isPadded={false} style={style}>
        <ListRow
          icon={BellRing}
          tone="amber"
          title="Allow notifications in settings"
          subtitle="They are off on this device. The bell on Home still shows what’s new."
          subtitleLineCount={4}
          onPress={() => void device.push?.openSettings()}
        />
      </Card>
    );
  }
  return null;
}
