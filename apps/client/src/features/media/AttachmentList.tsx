import type { MediaView } from '@childcare/core/media/media.ts';
import type { ReactElement } from 'react';
import { RowGroup } from '../../ui/Card';
import { DownloadRow } from './DownloadRow';
import { useDownloadMedia } from './useDownloadMedia';

/** The files among `media`. Pressing one downloads it. */
export function AttachmentList({ media }: { media: readonly MediaView[] }): ReactElement | null {
  const downloader = useDownloadMedia();
  const files = media.filter((item) => item.kind === 'file');
  if (files.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {files.map((file) => (
        <DownloadRow key={file.id} item={file} title={file.fileName ?? 'File'} downloader={downloader} />
      ))}
    </RowGroup>
  );
}
