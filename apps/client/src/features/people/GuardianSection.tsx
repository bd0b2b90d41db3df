import { getShortName, PHOTO_CONSENT_LABELS, type Child } from '@childcare/core/people/child.ts';
import type { Guardian } from '@childcare/core/people/person.ts';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useRouteMutation } from '../../api/useRouteMutation';
import { useProfile } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { Avatar } from '../../ui/Avatar';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ListRow, SwitchRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { PEOPLE_ROUTE_NAMES } from './peopleRouteNames';

export const RESTRICTED_ROW_PROPS = {
  title: 'Restricted',
  subtitle:
    'For example under a court order. They can read stories and send messages, but don’t see attendance or set photo consent.',
};

function GuardianSheet({
  child,
  guardian,
  onClose,
}: {
  child: Child;
  guardian: Guardian;
  onClose(): void;
}): ReactElement {
  const navigator = useNavigator();
  const [isUnlinking, setIsUnlinking] = useState(false);
  const setRestricted = useRouteMutation('setGuardianRestricted', { invalidates: PEOPLE_ROUTE_NAMES });
  const removeGuardian = useRouteMutation('removeGuardian', {
    invalidates: PEOPLE_ROUTE_NAMES,
    successMessage: 'Guardian unlinked',
  });
  const ids = { childId: child.id, userId: guardian.id };

  function openProfile(): void {
    onClose();
    navigator.open('Person', { userId: guardian.id });
  }

  return (
    <Sheet title={guardian.name} subtitle={`Guardian of ${getShortName(child)}`} onClose={onClose}>
      <RowGroup>
        <ListRow title="Open profile" onPress={openProfile} />
        <SwitchRow
          {...RESTRICTED_ROW_PROPS}
          value={guardian.restricted}
          disabled={setRestricted.isPending}
          onChange={(restricted) => setRestricted.mutate({ ...ids, restricted })}
        />
      </RowGroup>
      <Button label={`Unlink from ${getShortName(child)}`} variant="danger" onPress={() => setIsUnlinking(true)} />
      {isUnlinking && (
        <ConfirmSheet
          title={`Unlink ${guardian.name}?`}
          message={`They stop seeing anything about ${getShortName(child)} straight away.`}
          confirmLabel="Unlink"
          isDestructive
          isLoading={removeGuardian.isPending}
          onConfirm={() => removeGuardian.mutate(ids)}
          onClose={() => setIsUnlinking(false)}
        />
      )}
    </Sheet>
  );
}

function getGuardianBadge({ restricted, hasJoined }: Guardian): ReactElement | undefined {
  if (restricted) {
    return <Badge label="Restricted" tone="red" />;
  }
  return hasJoined ? undefined : <Badge label="Not joined" tone="amber" />;
}

export function GuardianSection({ child, guardians }: { child: Child; guardians: Guardian[] }): ReactElement {
  const isAdmin = useProfile().role === 'admin';
  const navigator = useNavigator();
  const [openGuardianId, setOpenGuardianId] = useState<string>();
  const openGuardian = guardians.find(({ id }) => id === openGuardianId);

  return (
    <Section title="Family">
      <RowGroup>
        {guardians.map((guardian) => (
          <ListRow
            key={guardian.id}
            title={guardian.name}
            subtitle={[guardian.phone, guardian.photoConsent && PHOTO_CONSENT_LABELS[guardian.photoConsent]]
              .filter(Boolean)
              .join(' · ')}
            leading={<Avatar name={guardian.name} size={44} />}
            trailing={getGuardianBadge(guardian)}
            onPress={() =>
              isAdmin ? setOpenGuardianId(guardian.id) : navigator.open('Person', { userId: guardian.id })
            }
          />
        ))}
        {isAdmin && (
          <ListRow
            title="Invite a guardian"
            icon={Plus}
            onPress={() => navigator.open('InviteGuardian', { childId: child.id })}
          />
        )}
        {!isAdmin && guardians.length === 0 && <ListRow title="No guardian yet" subtitle="An admin can invite one." />}
      </RowGroup>
      {openGuardian && (
        <GuardianSheet child={child} guardian={openGuardian} onClose={() => setOpenGuardianId(undefined)} />
      )}
    </Section>
  );
}
