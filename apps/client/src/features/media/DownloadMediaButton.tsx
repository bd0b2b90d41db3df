import type { MediaView } from '@childcare/core/media/media.ts';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { useDevice } from '../../app/contexts';
import { Banner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Sheet } from '../../ui/Sheet';
import { DownloadRow } from './DownloadRow';
import { MEDIA_KIND_LABELS } from './mediaLabels';
import { useDownloadMedia } from './useDownloadMedia';

function DownloadSheet({ media, onClose }: { media: readonly MediaView[]; onClose(): void }): ReactElement {
  const { libraryName } = useDevice().sharing;
  const downloader = useDownloadMedia();
  const { download, pendingItems, outcome } = downloader;
  const libraryItems = media.filter((item) => item.kind !== 'file');
  const isError = outcome?.kind === 'error';

  return (
    <Sheet
      title="Download media"
      subtitle={libraryItems.length > 0 ? `Photos and videos are saved to ${libraryName}.` : undefined}
      onClose={onClose}
      header={
        outcome && (
          <Banner icon={isError ? CircleAlert : Check} tone={isError ? 'red' : 'green'} message={outcome.message} />
        )
      }
      footer={
        libraryItems.length > 1 && (
          <Button
            label={`Save all ${libraryItems.length}`}
            icon={Download}
            isLoading={pendingItems.length > 1}
            onPress={() => download(libraryItems)}
          />
        )
      }
    >
      <RowGroup>
        {media.map((item) => (
          <DownloadRow
            key={item.id}
            item={item}
            title={item.fileName ?? `${MEDIA_KIND_LABELS[item.kind]} ${libraryItems.indexOf(item) + 1}`}
            downloader={downloader}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

export function DownloadMediaButton({ media }: { media: readonly MediaView[] }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (media.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton icon={Download} label="Download media" onPress={() => setIsOpen(true)} />
      {isOpen && <DownloadSheet media={media} onClose={() => setIsOpen(false)} />}
    </>
  );
}
