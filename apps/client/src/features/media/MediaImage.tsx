import type { MediaKind, MediaLinks } from '@childcare/core/media/media.ts';
import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDevice, useUserRecords, useUserScope } from '../../app/contexts';
import { CachedImage } from '../../device/CachedImage';
import { useTheme } from '../../ui/theme';
import { getLocalFileKey, localFileCollection } from './localFiles';
import { OverlayIcon, PlayIcon } from './MediaOverlays';
import { useMediaLinks } from './useMediaLinks';

/** A `MediaView`, or the `MediaDetails` of an item that may not be uploaded yet. */
export interface DisplayedMedia {
  id: string;
  kind: MediaKind;
  caption?: string;
  thumbhash?: string | null;
  links?: MediaLinks;
}

interface Props {
  media: DisplayedMedia;
  variant: 'thumbnail' | 'preview';
  contentFit?: 'cover' | 'contain';
  blurRadius?: number;
  style?: StyleProp<ViewStyle>;
}

function LocalImage({
  filePath,
  ...imageProps
}: { filePath: string } & Pick<Props, 'contentFit' | 'blurRadius'>): ReactElement {
  const { files } = useDevice();
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    // The file is gone if its upload has just finished; the uploaded copy then replaces this component.
    files.getUri(filePath).then(setUri, () => setUri(undefined));
  }, [files, filePath]);
  return <Image source={uri} {...imageProps} accessibilityLabel="" draggable={false} style={StyleSheet.absoluteFill} />;
}

function UploadedImage({ media, variant, contentFit, blurRadius }: Props): ReactElement {
  const { userId } = useUserScope();
  const { getUrl, renew, hasFailed } = useMediaLinks(media.id, media.links);
  return (
    <>
      <CachedImage
        userId={userId}
        cacheKey={`${media.id}/${variant}`}
        url={getUrl(variant)}
        onError={renew}
        placeholder={media.thumbhash ? { thumbhash: media.thumbhash } : undefined}
        contentFit={contentFit}
        placeholderContentFit={contentFit}
        blurRadius={blurRadius}
        transition={150}
        accessibilityLabel=""
        testID={`image-${media.id}`}
        style={StyleSheet.absoluteFill}
      />
      {hasFailed && media.kind === 'photo' && <OverlayIcon icon={ImageOff} label="Photo not available" />}
    </>
  );
}

/** A photo, a video's poster frame or a file's icon. The element around it carries the accessible name. */
export function MediaImage({ media, variant, contentFit = 'cover', blurRadius, style }: Props): ReactElement {
  const { colors } = useTheme();
  const localFileKey = getLocalFileKey(media.kind === 'video' ? 'uploadMediaPoster' : 'uploadMedia', media.id);
  const filePath = useUserRecords(localFileCollection)[localFileKey];

  function renderContent(): ReactElement {
    if (media.kind === 'file') {
      return <FileText size={26} color={colors.textSecondary} />;
    }
    if (filePath !== undefined) {
      return <LocalImage key={filePath} filePath={filePath} contentFit={contentFit} blurRadius={blurRadius} />;
    }
    return (
      <UploadedImage
        key={`${media.id}/${variant}`}
        media={media}
        variant={variant}
        contentFit={contentFit}
        blurRadius={blurRadius}
      />
    );
  }

  return (
    <View style={[styles.frame, contentFit === 'cover' && { backgroundColor: colors.muted }, style]}>
      {renderContent()}
      {media.kind === 'video' && <PlayIcon isSmall={variant === 'thumbnail'} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
