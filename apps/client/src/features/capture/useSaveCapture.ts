import { getShortName, type Child } from '@childcare/core/people/child.ts';
import { createRichText } from '@childcare/core/richText/richText.ts';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useUserScope } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { useCreateDraft } from '../documents/useCreateDraft';
import { useRoomSelection } from '../rooms/useRoomSelection';
import { clearCapture, type Capture } from './captureStore';

const NO_CHILD_MESSAGE = 'Tag at least one child';
const MAX_TITLE_NAME_COUNT = 2;

export interface CaptureSaver {
  save(): void;
  isSaving: boolean;
  tagError: string | undefined;
}

/** A first title, so that an observation can be published without typing one. */
function createTitle(children: readonly Child[]): string {
  return children.length > MAX_TITLE_NAME_COUNT
    ? 'A moment together'
    : `A moment with ${children.map(getShortName).join(' and ')}`;
}

/** Turns the capture into a draft observation and opens it in the Editor. */
export function useSaveCapture({ media, childIds, note }: Capture, candidates: readonly Child[]): CaptureSaver {
  const scope = useUserScope();
  const navigator = useNavigator();
  const createDraft = useCreateDraft();
  const { room } = useRoomSelection();
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const taggedIds = [...childIds, ...media.flatMap((item) => item.childIds)];
  const taggedChildren = candidates.filter((child) => taggedIds.includes(child.id));
  const [firstChild] = taggedChildren;

  const { mutate, isPending } = useMutation({
    async mutationFn(roomId: string) {
      const title = createTitle(taggedChildren);
      const body = createRichText(note.trim());
      const docId = await createDraft({
        type: 'observation',
        roomId,
        title,
        body,
        childIds: taggedChildren.map(({ id }) => id),
        media,
      });
      navigator.replace('Editor', { docId });
      await clearCapture(scope);
    },
    onError: () => scope.device.feedback.showToast('Couldn’t save on this device. Try again', 'error'),
  });

  function save(): void {
    setHasTriedToSave(true);
    if (firstChild) {
      mutate(room?.id ?? firstChild.roomId);
    } else {
      scope.device.feedback.showToast(NO_CHILD_MESSAGE, 'error');
    }
  }

  return { save, isSaving: isPending, tagError: hasTriedToSave && !firstChild ? NO_CHILD_MESSAGE : undefined };
}
