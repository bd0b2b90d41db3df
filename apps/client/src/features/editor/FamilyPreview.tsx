import type { TaggedChild } from '@childcare/core/documents/editableDocument.ts';
import { getShortName } from '@childcare/core/people/child.ts';
import { createFamilyView } from '@childcare/core/privacy/createFamilyView.ts';
import type { MediaHiddenReason } from '@childcare/core/privacy/mediaVisibility.ts';
import type { NameCandidate } from '@childcare/core/privacy/nameCandidates.ts';
import type { NameReplacement } from '@childcare/core/privacy/redactText.ts';
import { omitEmptySections } from '@childcare/core/richText/sections.ts';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import type { WorkingDocument } from '../documents/workingDocument';
import { MediaImage } from '../media/MediaImage';
import { PhotoGrid } from '../media/PhotoGrid';
import { HighlightedText } from '../reading/ReplacementText';
import { RichTextView } from '../reading/RichTextView';
import type { PreviewFamily } from './usePreviewFamilies';

interface Props {
  document: WorkingDocument;
  family: PreviewFamily;
  candidates: NameCandidate[];
  knownChildren: TaggedChild[];
  onPressReplacement(replacement: NameReplacement): void;
}

function describeHiddenReason({ code, childIds }: MediaHiddenReason, knownChildren: TaggedChild[]): string {
  const names =
    knownChildren
      .filter(({ id }) => childIds.includes(id))
      .map(getShortName)
      .join(', ') || 'another child';
  return {
    untagged: 'Nobody is tagged, so only staff see it',
    other_children_only: `Tagged with ${names} only`,
    no_consent: `No photo consent for ${names}`,
    no_group_consent: `No group photo consent for ${names}`,
  }[code];
}

export function FamilyPreview({
  document,
  family,
  candidates,
  knownChildren,
  onPressReplacement,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { content, uploadedMedia } = document;
  const media = content.media.map((item) => ({
    ...uploadedMedia.find(({ id }) => id === item.id),
    ...item,
    hasBeenShared: false,
    tags: item.childIds.map((childId) => ({
      childId,
      photoConsent: knownChildren.find(({ id }) => id === childId)?.effectivePhotoConsent ?? 'own_family',
    })),
  }));
  const view = createFamilyView(
    { ...content, body: omitEmptySections(content.body), media },
    { familyChildIds: family.childIds, candidates },
  );
  const visualMedia = view.media
    .filter(({ source }) => source.kind !== 'file')
    .map(({ source, caption }) => ({ ...source, caption: caption.text }));
  const describedMedia = view.media.filter(({ caption, fileName }) => caption.text !== '' || fileName !== null);

  return (
    <>
      <Card isPadded={false}>
        {visualMedia.length > 1 ? (
          <PhotoGrid media={visualMedia} />
        ) : (
          visualMedia.map((item) => (
            <MediaImage key={item.id} media={item} variant="preview" style={styles.singlePhoto} />
          ))
        )}
        <Column gap={8} style={styles.text}>
          <Text variant="title">
            <HighlightedText text={view.title} onPressReplacement={onPressReplacement} />
          </Text>
          <RichTextView
            variant="body"
            body={view.body}
            replacements={view.bodyReplacements}
            onPressReplacement={onPressReplacement}
          />
          {describedMedia.map(({ source, caption, fileName }) => (
            <Row key={source.id} gap={12}>
              <MediaImage media={source} variant="thumbnail" style={styles.thumbnail} />
              <Column fills>
                {fileName && (
                  <Text variant="strong">
                    <HighlightedText text={fileName} onPressReplacement={onPressReplacement} />
                  </Text>
                )}
                {caption.text !== '' && (
                  <Text>
                    <HighlightedText text={caption} onPressReplacement={onPressReplacement} />
                  </Text>
                )}
              </Column>
            </Row>
          ))}
        </Column>
      </Card>
      {view.replacements.length > 0 && (
        <Text variant="caption" color="textSecondary">
          Other children’s names are replaced. If a highlight isn’t a child’s name, tap it to keep your words.
        </Text>
      )}
      {view.hiddenMedia.length > 0 && (
        <RowGroup>
          {view.hiddenMedia.map(({ source, reason }) => (
            <ListRow
              key={source.id}
              title={`Hidden from ${family.name}`}
              subtitle={describeHiddenReason(reason, knownChildren)}
              leading={<MediaImage media={source} variant="thumbnail" style={styles.thumbnail} />}
              trailing={<EyeOff size={18} color={colors.textSecondary} />}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Short, so that the text and the hidden items are in view too.
  singlePhoto: { aspectRatio: 2.1 },
  text: { padding: 16 },
  thumbnail: { width: 44, height: 44, borderRadius: 12 },
});
