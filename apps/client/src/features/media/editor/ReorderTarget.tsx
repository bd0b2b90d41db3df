import type { ReactElement } from 'react';

export interface ReorderTargetProps {
  mediaId: string;
  /** Another item was dropped on this one. */
  onDropItem(mediaId: string): void;
  children: ReactElement;
}

/** On phones, items are moved with the buttons in their sheet. */
export function ReorderTarget({ children }: ReorderTargetProps): ReactElement {
  return children;
}
