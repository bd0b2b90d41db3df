import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useDevice } from '../../app/contexts';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';

export function CameraDeniedNotice({ onOpenLibrary }: { onOpenLibrary(): void }): ReactElement {
  const { picker } = useDevice();
  return (
    <Card role="alert" style={{ alignItems: 'center', paddingTop: 20 }}>
      <IconTile icon={CameraOff} tone="amber" />
      <Text variant="heading" isCentered>
        Allow camera in settings
      </Text>
      <Text color="textSecondary" isCentered>
        You can still add photos that you have already taken.
      </Text>
      <Button label="Choose from library" icon={Images} variant="secondary" isCompact onPress={onOpenLibrary} />
      <Button label="Open settings" variant="text" isCompact onPress={() => void picker.openSettings()} />
    </Card>
  );
}
