import type { ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { DeleteOrganisationButton } from './DeleteOrganisationButton';
import { ExportCard } from './ExportCard';

export function OwnershipScreen(): ReactElement {
  return (
    <Screen title="Export and deletion">
      <ExportCard />
      <Card style={{ gap: 12 }}>
        <Text variant="heading" role="heading">
          Deleting
        </Text>
        <Text color="textSecondary">
          To delete one child or one document, archive it first, then delete it from its own page.
        </Text>
        <DeleteOrganisationButton />
      </Card>
    </Screen>
  );
}
