import type { TaggedChild } from '@childcare/core/documents/editableDocument.ts';
import { getFullName } from '@childcare/core/people/child.ts';
import type { NameReplacement } from '@childcare/core/privacy/redactText.ts';
import { formatCount } from '@childcare/core/text/formatCount.ts';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Avatar } from '../../ui/Avatar';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Chip, ChipGroup, ChipScroller } from '../../ui/Chip';
import { Field } from '../../ui/Field';
import { Sheet } from '../../ui/Sheet';
import type { WorkingDocument } from '../documents/workingDocument';
import type { ContentFieldProps } from './contentFieldProps';
import { ExemptPhraseSheet } from './ExemptPhraseSheet';
import { FamilyPreview } from './FamilyPreview';
import { usePreviewFamilies } from './usePreviewFamilies';

interface Props extends Pick<ContentFieldProps, 'onChange'> {
  document: WorkingDocument;
  knownChildren: TaggedChild[];
  isPublishing: boolean;
  /** Undefined for a preview alone. */
  onPublish: (() => void) | undefined;
  onClose(): void;
}

export function PublishSheet({
  document,
  knownChildren,
  isPublishing,
  onChange,
  onPublish,
  onClose,
}: Props): ReactElement {
  const { staffOnly, exemptPhrases } = document.content;
  const { families, candidates, hasAllNames } = usePreviewFamilies(document.content, knownChildren);
  const [familyIndex, setFamilyIndex] = useState(0);
  const [replacement, setReplacement] = useState<NameReplacement>();
  const family = families[familyIndex] ?? families[0];
  const publishLabel = staffOnly
    ? 'Publish for staff'
    : `Publish to ${formatCount(families.length, 'family', 'families')}`;
  const footer = onPublish && <Button label={publishLabel} icon={Send} isLoading={isPublishing} onPress={onPublish} />;
  const title = onPublish ? 'Ready to share?' : 'Family preview';

  if (staffOnly) {
    return (
      <Sheet title={title} onClose={onClose} footer={footer}>
        <Banner icon={Lock} tone="neutral" message="This document is for staff only. No family will see it." />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      subtitle="Each family gets its own version."
      onClose={onClose}
      isTall
      footer={footer}
      header={
        <ChipScroller>
          {families.map((option, index) => (
            <Chip
              key={option.childIds.join()}
              role="radio"
              label={option.name}
              leading={<Avatar name={option.taggedChildren.map(getFullName)[0] ?? ''} size={26} />}
              isSelected={option === family}
              onPress={() => setFamilyIndex(index)}
            />
          ))}
        </ChipScroller>
      }
    >
      {family && (
        <FamilyPreview
          document={document}
          family={family}
          candidates={candidates}
          knownChildren={knownChildren}
          onPressReplacement={setReplacement}
        />
      )}
      {exemptPhrases.length > 0 && (
        <Field label="Kept as written for every family">
          <ChipGroup>
            {exemptPhrases.map((phrase) => (
              <Chip
                key={phrase}
                label={phrase}
                aria-label={`Stop keeping “${phrase}”`}
                trailingIcon={X}
                onPress={() => onChange({ exemptPhrases: exemptPhrases.filter((other) => other !== phrase) })}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
      {!hasAllNames && (
        <Banner
          icon={CloudOff}
          tone="neutral"
          message="Names from other rooms will be hidden too, though this preview can’t show that yet."
        />
      )}
      {replacement && (
        <ExemptPhraseSheet
          source={replacement.source}
          onExempt={(phrase) => onChange({ exemptPhrases: [...new Set([...exemptPhrases, phrase])] })}
          onClose={() => setReplacement(undefined)}
        />
      )}
    </Sheet>
  );
}
