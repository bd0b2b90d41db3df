import type { TaggedChild } from '@childcare/core/documents/editableDocument.ts';
import { getFullName, getShortName } from '@childcare/core/people/child.ts';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { Avatar } from '../../ui/Avatar';
import { Chip } from '../../ui/Chip';

interface Props {
  child: TaggedChild;
  /** For a child whose first name another chip has too. */
  showsFullName?: boolean;
  isSelected?: boolean;
  onPress(): void;
}

/** A child without photo consent is marked, and can still be tagged. */
export function ChildChip({ child, showsFullName, ...props }: Props): ReactElement {
  const label = showsFullName ? getFullName(child) : getShortName(child);
  const hasNoConsent = child.effectivePhotoConsent === 'none';
  return (
    <Chip
      label={label}
      aria-label={hasNoConsent ? `${label}, no photo consent` : label}
      leading={<Avatar name={getFullName(child)} size={26} />}
      trailingIcon={hasNoConsent ? CameraOff : undefined}
      {...props}
    />
  );
}
