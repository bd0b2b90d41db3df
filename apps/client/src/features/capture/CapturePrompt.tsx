import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useDevice } from '../../app/contexts';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { MediaAdder } from '../media/useAddMedia';

/** Shown until there is a photo. It says what the camera is for before the system asks for the permission. */
export function CapturePrompt({ adder }: { adder: MediaAdder }): ReactElement {
  const { hasCamera } = useDevice().picker;
  return (
    <Card style={{ alignItems: 'center', paddingVertical: 24 }}>
      <IconTile icon={hasCamera ? Camera : Images} size={52} />
      <Text variant="title" isCentered>
        Capture a moment
      </Text>
      <Text color="textSecondary" isCentered>
        {hasCamera
          ? 'Photos that you take here go into the observation, not into this device’s gallery.'
          : 'Choose photos and videos, or drop them on this page.'}
      </Text>
      <Row wraps style={{ justifyContent: 'center', paddingTop: 8 }}>
        {hasCamera && (
          <Button label="Take a photo" icon={Camera} isCompact onPress={() => void adder.openCamera('photo')} />
        )}
        <Button
          label={hasCamera ? 'Library' : 'Choose from library'}
          aria-label="Choose from library"
          icon={Images}
          variant="secondary"
          isCompact
          onPress={() => void adder.openLibrary()}
        />
      </Row>
    </Card>
  );
}
