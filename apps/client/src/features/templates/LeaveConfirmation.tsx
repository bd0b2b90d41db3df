import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../ui/ConfirmSheet';

/** While `isActive`, asks before the screen closes. */
export function LeaveConfirmation({ isActive }: { isActive: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmSheet
      title="Leave without saving?"
      message="Your changes will be lost."
      confirmLabel="Leave"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
