import type { TaggedChild } from '@childcare/core/documents/editableDocument.ts';
import {
  MAX_CAPTION_LENGTH,
  mediaDetailsSchema,
  type MediaDetails,
  type MediaView,
} from '@childcare/core/media/media.ts';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Chip, ChipGroup } from '../../../ui/Chip';
import { Sheet } from '../../../ui/Sheet';
import { Row } from '../../../ui/Stack';
import { TextField } from '../../../ui/TextField';
import { moveItem, removeItem, tagAllItems, tagItem, updateItem, type MediaChange } from '../mediaEdits';
import { formatMediaPosition } from '../mediaLabels';
import { MediaTagFields } from '../MediaTagFields';
import { RemoveMediaSheet } from '../RemoveMediaSheet';
import { UncroppedImage } from '../UncroppedImage';
import { useUploadStatus } from '../useUploadStatus';

interface Props {
  media: readonly MediaDetails[];
  item: MediaDetails;
  uploadedItem: MediaView | undefined;
  candidates: readonly TaggedChild[];
  onChange(change: MediaChange): void;
  /** Opens another item, or closes the sheet for undefined. */
  onSelect(mediaId: string | undefined): void;
}

function CaptionField({ item, onChange }: Pick<Props, 'item' | 'onChange'>): ReactElement {
  const [caption, setCaption] = useState(item.caption);
  const isValid = (text: string): boolean => mediaDetailsSchema.pick(['caption']).isValidSync({ caption: text });
  return (
    <TextField
      label="Caption"
      multiline
      value={caption}
      error={isValid(caption) ? undefined : `Use ${MAX_CAPTION_LENGTH} characters at most`}
      onChangeText={(text) => {
        setCaption(text);
        if (isValid(text)) {
          onChange(updateItem(item.id, { caption: text }));
        }
      }}
      style={styles.caption}
    />
  );
}

export function MediaItemSheet({ media, item, uploadedItem, candidates, onChange, onSelect }: Props): ReactElement {
  const status = useUploadStatus(item.id);
  const [isRemoving, setIsRemoving] = useState(false);
  const index = media.indexOf(item);
  const nextItem = media[index + 1];
  const close = (): void => onSelect(undefined);

  return (
    <Sheet
      title={formatMediaPosition(item.kind, index, media.length)}
      subtitle={item.fileName ?? undefined}
      onClose={close}
      footer={
        <Row>
          {nextItem && (
            <Button
              label="Next"
              variant="secondary"
              onPress={() => onSelect(nextItem.id)}
              style={styles.footerButton}
            />
          )}
          <Button label="Done" onPress={close} style={styles.footerButton} />
        </Row>
      }
    >
      {item.kind !== 'file' && <UncroppedImage media={uploadedItem ?? item} style={styles.image} />}
      {status.state === 'failed' && (
        <Banner icon={CircleAlert} tone="red" message={`Didn’t upload. ${status.reason}`} onPress={status.retry} />
      )}
      <MediaTagFields
        kind={item.kind}
        tags={item}
        candidates={candidates}
        itemCount={media.length}
        onChange={(tags) => onChange(tagItem(item.id, tags))}
        onUseForAll={(tags) => {
          onChange(tagAllItems(tags));
          close();
        }}
      />
      <CaptionField key={item.id} item={item} onChange={onChange} />
      <ChipGroup>
        {media.length > 1 && (
          <Chip
            label="Earlier"
            aria-label="Move earlier"
            icon={ArrowLeft}
            disabled={index === 0}
            onPress={() => onChange(moveItem(item.id, index - 1))}
          />
        )}
        {media.length > 1 && (
          <Chip
            label="Later"
            aria-label="Move later"
            icon={ArrowRight}
            disabled={!nextItem}
            onPress={() => onChange(moveItem(item.id, index + 1))}
          />
        )}
        <Chip label="Remove" icon={Trash} onPress={() => setIsRemoving(true)} />
      </ChipGroup>
      {isRemoving && (
        <RemoveMediaSheet
          kind={item.kind}
          onConfirm={() => onChange(removeItem(item.id))}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  image: { height: 200, marginBottom: -8 },
  caption: { minHeight: 72 },
  footerButton: { flex: 1 },
});
