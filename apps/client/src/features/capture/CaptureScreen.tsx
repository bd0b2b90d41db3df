import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useLayoutEffect, useState, type ReactElement } from 'react';
import { QueryBoundary } from '../../api/QueryBoundary';
import { useProfile, useUserScope } from '../../app/contexts';
import { Button, IconButton } from '../../ui/Button';
import { FieldError } from '../../ui/Field';
import { Screen } from '../../ui/Screen';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Column } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { RADIUS } from '../../ui/tokens';
import { PreparingTile } from '../media/ActionTile';
import { CameraDeniedNotice } from '../media/CameraDeniedNotice';
import { useFileDrop } from '../media/editor/useFileDrop';
import { removeItem, tagAllItems, tagItem, type MediaChange } from '../media/mediaEdits';
import { MediaTagFields, type MediaTags } from '../media/MediaTagFields';
import { discardUploads } from '../media/mediaUploads';
import { useAddMedia } from '../media/useAddMedia';
import { RoomPicker } from '../rooms/RoomPicker';
import { useRoomChildren } from '../rooms/useRoomChildren';
import { useRoomSelection } from '../rooms/useRoomSelection';
import { CaptureMedia } from './CaptureMedia';
import { CapturePrompt } from './CapturePrompt';
import { addCaptureItem, updateCapture, useCapture, type Capture } from './captureStore';
import { useSaveCapture } from './useSaveCapture';

const MAX_NOTE_LENGTH = 5000;

export function CaptureScreen(): ReactElement {
  const scope = useUserScope();
  const { picker, feedback } = scope.device;
  const navigation = useNavigation();
  const capture = useCapture();
  const { media } = capture;
  const [note, setNote] = useState(capture.note);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedItem = media.find((item) => item.id === selectedId) ?? media[0];
  const adder = useAddMedia(media.length, async (item, pickedIndex) => {
    await addCaptureItem(scope, item);
    // Later photos of a batch arrive while the educator is tagging, and must not take over the selection.
    if (pickedIndex === 0) {
      setSelectedId(item.id);
    }
  });
  useFileDrop(true, (files) => void adder.addFiles(files));

  // A child tagged before the room was changed stays in the list.
  const roomChildren = useRoomChildren(useRoomSelection().rooms.map((room) => room.id));
  const allChildren = useRoomChildren(useProfile().rooms.map((room) => room.id)).data ?? roomChildren.data ?? [];
  const taggedIds = [...capture.childIds, ...media.flatMap((item) => item.childIds)];
  const candidates = allChildren.filter(
    ({ id }) => taggedIds.includes(id) || roomChildren.data?.some((child) => child.id === id),
  );
  const { save, isSaving, tagError } = useSaveCapture({ ...capture, note }, candidates);

  const openCameraIfPermitted = useEffectEvent(async () => {
    if (media.length === 0 && (await picker.checkCameraPermission())) {
      await adder.openCamera('photo');
    }
  });
  useEffect(() => void openCameraIfPermitted(), []);

  useLayoutEffect(() => {
    navigation.setOptions({ headerLeft: () => <IconButton icon={X} label="Close" onPress={navigation.goBack} /> });
  }, [navigation]);

  function storeChange(change: (capture: Capture) => Partial<Capture>): Promise<void> {
    return updateCapture(scope, change).catch(() => feedback.showToast('Couldn’t save on this device', 'error'));
  }

  function changeMedia(change: MediaChange): Promise<void> {
    return storeChange((current) => ({ media: change(current.media) }));
  }

  function changeTags(tags: MediaTags): void {
    void (selectedItem
      ? changeMedia(tagItem(selectedItem.id, tags))
      : storeChange(() => ({ childIds: tags.childIds })));
  }

  function renderMedia(): ReactElement | false {
    if (selectedItem) {
      const remove = (mediaId: string): void =>
        void changeMedia(removeItem(mediaId)).then(() => discardUploads(scope, [mediaId]));
      return (
        <CaptureMedia {...{ media, selectedItem, candidates, adder }} onSelect={setSelectedId} onRemove={remove} />
      );
    }
    if (adder.preparingCount > 0) {
      return <PreparingTile count={adder.preparingCount} style={{ height: 238, borderRadius: RADIUS.card }} />;
    }
    return !adder.isCameraDenied && <CapturePrompt adder={adder} />;
  }

  return (
    <Screen
      title="Capture"
      actions={<RoomPicker />}
      footer={
        <Button label="Save observation" isLoading={isSaving} disabled={adder.preparingCount > 0} onPress={save} />
      }
    >
      {adder.isCameraDenied && <CameraDeniedNotice onOpenLibrary={() => void adder.openLibrary()} />}
      <Column gap={4}>
        {renderMedia()}
        <FieldError message={adder.errorMessage} />
        <QueryBoundary
          query={roomChildren}
          subject="the children"
          skeleton={
            <Skeleton>
              <SkeletonBlock height={132} radius={RADIUS.card} />
            </Skeleton>
          }
        >
          {() => (
            <MediaTagFields
              kind={selectedItem?.kind}
              tags={selectedItem ?? { childIds: capture.childIds, showsChildren: true }}
              candidates={candidates}
              itemCount={media.length}
              error={tagError}
              onChange={changeTags}
              onUseForAll={(tags) =>
                void changeMedia(tagAllItems(tags)).then(() =>
                  feedback.showToast(`Tagged all ${media.length}`, 'success'),
                )
              }
            />
          )}
        </QueryBoundary>
        <TextField
          label="Note"
          isLabelHidden
          placeholder="What did you notice?"
          multiline
          maxLength={MAX_NOTE_LENGTH}
          value={note}
          onChangeText={(text) => {
            setNote(text);
            void storeChange(() => ({ note: text }));
          }}
        />
      </Column>
    </Screen>
  );
}
