import type { TaggedChild } from '@childcare/core/documents/editableDocument.ts';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Field } from '../../ui/Field';
import { useLayout } from '../../ui/layout';
import { ChildChip } from '../media/ChildChip';
import { ChildrenSheet } from './ChildrenSheet';
import type { ContentFieldProps } from './contentFieldProps';

const MAX_CHIP_COUNT = 8;

export function ChildrenField({
  knownChildren,
  error,
  ...fieldProps
}: ContentFieldProps & { knownChildren: TaggedChild[] }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const isWide = useLayout() === 'computer';
  const taggedChildren = knownChildren.filter((child) => fieldProps.content.childIds.includes(child.id));
  const shownChildren = taggedChildren.slice(0, MAX_CHIP_COUNT);
  const hiddenCount = fieldProps.content.childIds.length - shownChildren.length;
  const openSheet = (): void => setIsOpen(true);
  return (
    <Field label="Children" isLabelHidden error={error}>
      <ChipGroup>
        {shownChildren.map((child) => (
          <ChildChip key={child.id} child={child} onPress={openSheet} />
        ))}
        {hiddenCount > 0 && <Chip label={`${hiddenCount} more`} onPress={openSheet} />}
        <Chip label={isWide ? 'Add' : 'Children'} aria-label="Tag children" icon={Plus} isAction onPress={openSheet} />
      </ChipGroup>
      {isOpen && <ChildrenSheet {...fieldProps} taggedChildren={taggedChildren} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}
