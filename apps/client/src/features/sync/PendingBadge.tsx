import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge';

export function PendingBadge({ hasFailed }: { hasFailed?: boolean }): ReactElement {
  return hasFailed ? <Badge label="Not sent" tone="red" /> : <Badge label="Pending sync" tone="amber" />;
}
