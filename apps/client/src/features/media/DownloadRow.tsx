import type { MediaView } from '@childcare/core/media/media.ts';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ListRow } from '../../ui/ListRow';
import { useTheme } from '../../ui/theme';
import { MediaImage } from './MediaImage';
import { formatByteCount } from './mediaLabels';
import type { MediaDownload } from './useDownloadMedia';

export function DownloadRow({
  item,
  title,
  downloader,
}: {
  item: MediaView;
  title: string;
  downloader: MediaDownload;
}): ReactElement {
  const { colors } = useTheme();
  const isPending = downloader.pendingItems.some(({ id }) => id === item.id);
  return (
    <ListRow
      title={title}
      subtitle={[item.caption, formatByteCount(item.bytes)].filter(Boolean).join(' · ')}
      icon={FileText}
      tone="blue"
      leading={
        item.kind === 'file' ? undefined : <MediaImage media={item} variant="thumbnail" style={styles.thumbnail} />
      }
      trailing={
        isPending ? (
          <ActivityIndicator aria-label="Downloading" color={colors.primary} />
        ) : (
          <Download size={20} color={colors.primary} />
        )
      }
      onPress={() => !isPending && downloader.download([item])}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 44, height: 44, borderRadius: 12 },
});
