import { formatCount } from '@childcare/core/text/formatCount.ts';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useProfile, useServices } from '../../app/contexts';
import { listTabNames } from '../../navigation/sections';
import { useNavigator } from '../../navigation/useNavigator';
import { useUnsentEntries } from '../../sync/useOutbox';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ListRow } from '../../ui/ListRow';

export function SignOutRow(): ReactElement {
  const { sessions } = useServices();
  const { userId, role } = useProfile();
  const navigator = useNavigator();
  const unsentCount = useUnsentEntries().length;
  const [isConfirming, setIsConfirming] = useState(false);
  const message =
    unsentCount === 0
      ? 'Everything you did has been sent.'
      : `${formatCount(unsentCount, 'change is', 'changes are')} still waiting to send. Your work stays on this device and is sent when you next sign in here.`;

  function signOut(): void {
    // A browser keeps its address, and the next user should start on their Home.
    navigator.openSection(listTabNames(role)[0] ?? 'Settings');
    void sessions.signOut(userId);
  }

  return (
    <>
      <ListRow title="Sign out" icon={LogOut} tone="red" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Sign out?"
          message={message}
          confirmLabel="Yes, sign out"
          isDestructive
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
