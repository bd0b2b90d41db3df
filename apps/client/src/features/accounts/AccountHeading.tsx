import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Illustration } from '../../ui/Illustration';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const MIN_ILLUSTRATED_HEIGHT = 700;

export function AccountHeading({
  icon,
  title,
  message,
}: {
  icon?: LucideIcon;
  title: string;
  message: string;
}): ReactElement {
  const hasSpace = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT;
  return (
    <Column gap={20} style={{ paddingTop: 12 }}>
      {icon && hasSpace && <Illustration icon={icon} />}
      <Column gap={4}>
        <Text variant="display" role="heading" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </Column>
    </Column>
  );
}
