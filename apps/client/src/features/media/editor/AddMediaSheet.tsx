import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Video from 'lucide-react-native/icons/video';
import { useEffect, type ReactElement } from 'react';
import { useDevice } from '../../../app/contexts';
import { RowGroup } from '../../../ui/Card';
import { FieldError } from '../../../ui/Field';
import { ListRow } from '../../../ui/ListRow';
import { Sheet } from '../../../ui/Sheet';
import { CameraDeniedNotice } from '../CameraDeniedNotice';
import type { MediaAdder } from '../useAddMedia';

/** Stays open under the system's picker, because iOS cannot present one while a modal is closing. */
export function AddMediaSheet({ adder, onClose }: { adder: MediaAdder; onClose(): void }): ReactElement {
  const { hasCamera } = useDevice().picker;
  const isPreparing = adder.preparingCount > 0;

  useEffect(() => {
    if (isPreparing) {
      onClose();
    }
  }, [isPreparing, onClose]);

  return (
    <Sheet title="Add media" onClose={onClose}>
      {adder.isCameraDenied && <CameraDeniedNotice onOpenLibrary={() => void adder.openLibrary()} />}
      <RowGroup>
        {hasCamera && <ListRow icon={Camera} title="Take a photo" onPress={() => void adder.openCamera('photo')} />}
        {hasCamera && (
          <ListRow
            icon={Video}
            tone="rose"
            title="Record a video"
            subtitle="Up to 60 seconds"
            onPress={() => void adder.openCamera('video')}
          />
        )}
        <ListRow
          icon={Images}
          tone="violet"
          title="Choose photos and videos"
          onPress={() => void adder.openLibrary()}
        />
        <ListRow
          icon={Paperclip}
          tone="blue"
          title="Attach a file"
          subtitle="Up to 25 MB"
          onPress={() => void adder.openFilePicker()}
        />
      </RowGroup>
      <FieldError message={adder.errorMessage} />
    </Sheet>
  );
}
