import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** A heading with an optional action, above its content. */
export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap={action ? 0 : 8}>
      <Row>
        <Text variant="heading" role="heading" style={{ flex: 1 }}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}
