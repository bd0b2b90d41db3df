import { ROLE_LABELS } from '@childcare/core/accounts/profile.ts';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/errorMessages';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useServices, useUserScope } from '../../app/contexts';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

/** The account's other roles and organisations. */
export function SwitchUserRows(): ReactElement | null {
  const { sessions, device } = useServices();
  const { api, userId } = useUserScope();
  const otherUsers = useRouteQuery('listAccountUsers', {}).data?.users.filter((user) => user.id !== userId) ?? [];

  async function switchUser(otherUserId: string): Promise<void> {
    await sessions.signIn((sessionDevice) => api.switchUser({ userId: otherUserId, device: sessionDevice }));
    await sessions.signOut(userId);
  }

  if (otherUsers.length === 0) {
    return null;
  }
  return (
    <Section title="Switch to">
      <RowGroup>
        {otherUsers.map(({ id, role, organisationName }) => (
          <ListRow
            key={id}
            title={ROLE_LABELS[role]}
            subtitle={organisationName}
            icon={ArrowLeftRight}
            tone="blue"
            onPress={() =>
              switchUser(id).catch((error: unknown) => device.feedback.showToast(getErrorMessage(error), 'error'))
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
