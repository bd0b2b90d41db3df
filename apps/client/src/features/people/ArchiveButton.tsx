import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';

interface Props {
  name: string;
  /** What archiving does, for the confirmation. */
  consequence: string;
  isArchived: boolean;
  isLoading: boolean;
  onChange(isArchived: boolean): void;
  /** Options, shown in the confirmation. */
  children?: ReactNode;
}

export function ArchiveButton({ name, consequence, isArchived, isLoading, onChange, children }: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  if (isArchived) {
    return (
      <Button label={`Restore ${name}`} variant="secondary" isLoading={isLoading} onPress={() => onChange(false)} />
    );
  }
  return (
    <>
      <Button label={`Archive ${name}`} variant="danger" isLoading={isLoading} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={`Archive ${name}?`}
          message={`${consequence} Nothing is deleted, and you can undo this.`}
          confirmLabel="Archive"
          isDestructive
          onClose={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            onChange(true);
          }}
        >
          {children}
        </ConfirmSheet>
      )}
    </>
  );
}
