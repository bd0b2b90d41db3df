import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm(): void;
  onClose(): void;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isLoading,
  onConfirm,
  onClose,
  children,
}: Props): ReactElement {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="text" onPress={onClose} />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
      {children}
    </Sheet>
  );
}
