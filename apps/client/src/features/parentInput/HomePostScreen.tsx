import type { Ward } from '@childcare/core/accounts/profile.ts';
import { homePostTextField, MAX_HOME_POST_PHOTO_COUNT } from '@childcare/core/parentInput/routes.ts';
import { getShortName } from '@childcare/core/people/child.ts';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ValidationError } from 'yup';
import { useIsOffline, useProfile, useUserRecords, useUserScope } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { Banner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FieldError } from '../../ui/Field';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { RADIUS } from '../../ui/tokens';
import { CameraDeniedNotice } from '../media/CameraDeniedNotice';
import { MediaImage } from '../media/MediaImage';
import { discardUploads, queueUploads } from '../media/mediaUploads';
import { useAddMedia } from '../media/useAddMedia';
import { homePostDraftCollection, homePostWrite, type HomePostDraft } from './homePostWrite';

const TITLE = 'Share from home';

function HomePostForm({ ward }: { ward: Ward }): ReactElement {
  const scope = useUserScope();
  const { device, outbox, userId } = scope;
  const navigator = useNavigator();
  const isOffline = useIsOffline();
  const drafts = scope.getCollection(homePostDraftCollection);
  const [emptyDraft] = useState<HomePostDraft>(() => ({ docId: device.createId(), text: '', media: [] }));
  const { docId, media, text: storedText } = useUserRecords(homePostDraftCollection)[ward.id] ?? emptyDraft;
  const [text, setText] = useState(storedText);
  const [error, setError] = useState<string>();
  const [isSending, setIsSending] = useState(false);
  const childName = getShortName(ward);

  function updateDraft(change: (draft: HomePostDraft) => Partial<HomePostDraft>): Promise<void> {
    return drafts.update(({ [ward.id]: draft = emptyDraft, ...others }) => ({
      ...others,
      [ward.id]: { ...draft, ...change(draft) },
    }));
  }

  const adder = useAddMedia(media.length, async (item) => {
    const storedCount = drafts.store.getState()[ward.id]?.media.length ?? 0;
    if (item.kind !== 'photo' || storedCount >= MAX_HOME_POST_PHOTO_COUNT) {
      device.feedback.showToast(`Share up to ${MAX_HOME_POST_PHOTO_COUNT} photos, and no videos`, 'error');
      return discardUploads(scope, [item.id]);
    }
    return updateDraft((draft) => ({ media: [...draft.media, item] }));
  });

  async function removePhoto(mediaId: string): Promise<void> {
    await updateDraft((draft) => ({ media: draft.media.filter(({ id }) => id !== mediaId) }));
    await discardUploads(scope, [mediaId]);
  }

  async function sendPost(): Promise<void> {
    const input = {
      docId,
      childId: ward.id,
      text: await homePostTextField.validate(text),
      mediaIds: media.map(({ id }) => id),
    };
    await outbox.enqueue(userId, homePostWrite, input, { label: `${childName} at home` });
    await queueUploads(scope, docId, media);
    await drafts.remove(ward.id);
    device.feedback.showToast(isOffline ? 'Will send when you’re online' : 'Shared with the educators', 'success');
    navigator.goBack();
  }

  function handleSend(): void {
    setIsSending(true);
    sendPost().catch((cause: unknown) => {
      setError(ValidationError.isError(cause) ? cause.message : 'Couldn’t save on this device');
      setIsSending(false);
    });
  }

  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label="Share with educators"
          icon={Send}
          isLoading={isSending}
          disabled={adder.preparingCount > 0}
          onPress={handleSend}
        />
      }
    >
      <TextField
        label={`What has ${childName} been up to?`}
        placeholder="A weekend adventure, a new word, a big question…"
        multiline
        style={{ minHeight: 140 }}
        value={text}
        error={error}
        onChangeText={(value) => {
          setText(value);
          setError(undefined);
          void updateDraft(() => ({ text: value }));
        }}
      />
      {media.length > 0 && (
        <Row wraps>
          {media.map((item, index) => (
            <View key={item.id}>
              <MediaImage
                media={item}
                variant="thumbnail"
                style={{ width: 104, height: 104, borderRadius: RADIUS.button }}
              />
              <IconButton
                icon={X}
                variant="secondary"
                label={`Remove photo ${index + 1}`}
                onPress={() => void removePhoto(item.id)}
                style={{ position: 'absolute', top: 0, right: 0 }}
              />
            </View>
          ))}
        </Row>
      )}
      {adder.isCameraDenied && <CameraDeniedNotice onOpenLibrary={() => void adder.openLibrary()} />}
      {media.length < MAX_HOME_POST_PHOTO_COUNT && (
        <Row wraps>
          <Button
            label="Add a photo"
            icon={Images}
            variant="secondary"
            isCompact
            isLoading={adder.preparingCount > 0}
            onPress={() => void adder.openLibrary()}
          />
          {device.picker.hasCamera && (
            <Button
              label="Take one"
              icon={Camera}
              variant="secondary"
              isCompact
              onPress={() => void adder.openCamera('photo')}
            />
          )}
        </Row>
      )}
      <FieldError message={adder.errorMessage} />
      <Banner
        icon={Lock}
        tone="neutral"
        message={`Only you and the service’s staff see this. It joins ${childName}’s journal.`}
      />
    </Screen>
  );
}

export function HomePostScreen({ childId }: { childId: string }): ReactElement {
  const ward = useProfile().wards.find(({ id }) => id === childId);
  if (ward) {
    return <HomePostForm ward={ward} />;
  }
  return (
    <Screen title={TITLE}>
      <EmptyState icon={Lock} title="Ask your service to link your child" />
    </Screen>
  );
}
