import type { MediaKind } from '@childcare/core/media/media.ts';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../ui/ConfirmSheet';

export function RemoveMediaSheet({
  kind,
  ...props
}: {
  kind: MediaKind;
  onConfirm(): void;
  onClose(): void;
}): ReactElement {
  return (
    <ConfirmSheet
      title={`Remove this ${kind}?`}
      message="If it was taken with the camera in this app, there is no other copy."
      confirmLabel={`Remove ${kind}`}
      isDestructive
      {...props}
    />
  );
}
