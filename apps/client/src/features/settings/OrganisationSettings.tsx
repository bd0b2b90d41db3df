import Building from 'lucide-react-native/icons/building';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Download from 'lucide-react-native/icons/download';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useNavigator } from '../../navigation/useNavigator';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

export function OrganisationSettings(): ReactElement {
  const navigator = useNavigator();
  return (
    <Section title="Organisation">
      <RowGroup>
        <ListRow title="Services and rooms" icon={Building} tone="amber" onPress={() => navigator.open('Services')} />
        <ListRow title="Billing" icon={CreditCard} onPress={() => navigator.open('Billing')} />
        <ListRow title="Export and deletion" icon={Download} tone="blue" onPress={() => navigator.open('Ownership')} />
        <ListRow title="Audit log" icon={ScrollText} tone="violet" onPress={() => navigator.open('AuditLog')} />
      </RowGroup>
    </Section>
  );
}
