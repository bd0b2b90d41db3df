import type { TaggedChild } from '@childcare/core/documents/editableDocument.ts';
import type { MediaDetails } from '@childcare/core/media/media.ts';
import { getShortName } from '@childcare/core/people/child.ts';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/Chip';
import { Choice } from '../../ui/Choice';
import { FieldError } from '../../ui/Field';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE } from '../../ui/tokens';
import { ChildChip } from './ChildChip';
import { formatChildNames } from './mediaLabels';

export type MediaTags = Pick<MediaDetails, 'childIds' | 'showsChildren'>;

interface Props {
  /** Undefined while there is no item, and the tags say whom a note is about. */
  kind: MediaDetails['kind'] | undefined;
  tags: MediaTags;
  candidates: readonly TaggedChild[];
  /** The number of items that "Use for all" would change. */
  itemCount: number;
  error?: string;
  onChange(tags: MediaTags): void;
  onUseForAll(tags: MediaTags): void;
}

function getQuestion(kind: Props['kind'], showsChildren: boolean): string {
  if (kind === undefined || kind === 'file') {
    return 'Who is this about?';
  }
  return showsChildren ? `Who is in this ${kind}?` : 'Whose work is this?';
}

export function MediaTagFields({
  kind,
  tags,
  candidates,
  itemCount,
  error,
  onChange,
  onUseForAll,
}: Props): ReactElement {
  const { childIds, showsChildren } = tags;
  const shortNames = candidates.map(getShortName);
  const childrenWithoutConsent = candidates.filter(
    (child) => childIds.includes(child.id) && child.effectivePhotoConsent === 'none',
  );

  function toggleChild(childId: string): void {
    onChange({
      showsChildren,
      childIds: childIds.includes(childId) ? childIds.filter((id) => id !== childId) : [...childIds, childId],
    });
  }

  return (
    <Column>
      <Row style={{ minHeight: MIN_TARGET_SIZE }}>
        <Text variant="heading" role="heading" style={{ flex: 1 }}>
          {getQuestion(kind, showsChildren)}
        </Text>
        {itemCount > 1 && (
          <Button
            label={`Use for all ${itemCount}`}
            variant="text"
            isCompact
            disabled={childIds.length === 0}
            onPress={() => onUseForAll({ childIds, showsChildren })}
            style={{ marginRight: -8 }}
          />
        )}
      </Row>
      <FieldError message={error} />
      <ChipGroup>
        {candidates.map((child) => (
          <ChildChip
            key={child.id}
            child={child}
            showsFullName={shortNames.filter((name) => name === getShortName(child)).length > 1}
            isSelected={childIds.includes(child.id)}
            onPress={() => toggleChild(child.id)}
          />
        ))}
      </ChipGroup>
      {candidates.length === 0 && <Text color="textSecondary">There are no children in this room yet.</Text>}
      {kind !== undefined && (
        <Choice
          role="checkbox"
          label="Their work only, no children visible"
          isChecked={!showsChildren}
          onPress={() => onChange({ childIds, showsChildren: !showsChildren })}
        />
      )}
      {kind !== undefined && showsChildren && childrenWithoutConsent.length > 0 && (
        <Banner
          icon={CameraOff}
          tone="amber"
          message={`No photo consent for ${formatChildNames(childrenWithoutConsent)}. New ${kind}s that show them go to no family.`}
        />
      )}
    </Column>
  );
}
