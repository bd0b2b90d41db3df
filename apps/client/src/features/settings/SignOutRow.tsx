import { formatCount } from '@childcare/core/text/formatCount.ts';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useProfile, useServices } from '../../app/contexts';
import { useUnsentEntries } from '../../sync/useOutbox';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ListRow } from '../../ui/ListRow';

export function SignOutRow(): ReactElement {
  const { sessions } = useServices();
  const { userId } = useProfile();
  const unsentCount = useUnsentEntries().length;
  const [isConfirming, setIsConfirming] = useState(false);
  const message =
    unsentCount === 0
      ? 'Everything you did has been sent.'
      : `${formatCount(unsentCount, 'change is', 'changes are')} still waiting to send. Your work stays on this device and is sent when you next sign in here.`;

  return (
    <>
      <ListRow title="Sign out" icon={LogOut} tone="red" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Sign out?"
          message={message}
          confirmLabel="Yes, sign out"
          isDestructive
          onConfirm={() => void sessions.signOut(userId)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
