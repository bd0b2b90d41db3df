import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Send from 'lucide-react-native/icons/send';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useRouteMutation } from '../../api/useRouteMutation';
import { useProfile } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { RowGroup } from '../../ui/Card';
import { ListRow, SwitchRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

/** The admin's section of Settings for documentation. */
export function DocumentSettings(): ReactElement {
  const navigator = useNavigator();
  const { allowSelfPublish } = useProfile().organisation;
  const mutation = useRouteMutation('setSelfPublish', { invalidates: ['getProfile'] });
  return (
    <Section title="Documentation">
      <RowGroup>
        <ListRow
          title="Templates"
          subtitle="The formats that educators write in"
          icon={LayoutTemplate}
          tone="violet"
          onPress={() => navigator.open('Templates')}
        />
        <ListRow
          title="Frameworks"
          subtitle="EYLF, MTOP, NQS and your own"
          icon={Sprout}
          onPress={() => navigator.open('Frameworks')}
        />
        <SwitchRow
          title="Educators can publish"
          subtitle="When this is off, an admin reviews each document first"
          icon={Send}
          tone="blue"
          value={mutation.isPending ? mutation.variables.allowSelfPublish : allowSelfPublish}
          disabled={mutation.isPending}
          onChange={(value) => mutation.mutate({ allowSelfPublish: value })}
        />
      </RowGroup>
    </Section>
  );
}
