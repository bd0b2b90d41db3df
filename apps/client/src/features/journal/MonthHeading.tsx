import type { ReactElement } from 'react';
import { Text } from '../../ui/Text';

export function MonthHeading({ heading }: { heading: string | null }): ReactElement | null {
  return heading === null ? null : (
    <Text variant="heading" role="heading" aria-level={2} style={{ paddingTop: 12, paddingBottom: 10 }}>
      {heading}
    </Text>
  );
}
