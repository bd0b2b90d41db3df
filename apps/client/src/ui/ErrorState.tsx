import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

export function ErrorState({
  title,
  message,
  onRetry,
}: {
  title: string;
  message: string;
  onRetry(): void;
}): ReactElement {
  return (
    <Card role="alert" style={{ alignItems: 'center' }}>
      <IconTile icon={WifiOff} tone="red" />
      <Text variant="heading" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
      <Button label="Try again" variant="secondary" isCompact onPress={onRetry} />
    </Card>
  );
}
