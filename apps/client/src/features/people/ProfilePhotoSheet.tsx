import { ApiError } from '@childcare/core/api/errors.ts';
import type { RouteInput } from '@childcare/core/api/routes.ts';
import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/errorMessages';
import { useRouteMutation } from '../../api/useRouteMutation';
import { useUserScope } from '../../app/contexts';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/Field';
import { Sheet } from '../../ui/Sheet';
import { PEOPLE_ROUTE_NAMES } from './peopleRouteNames';

export type PhotoSubject = RouteInput<'setProfilePhoto'>;

export function ProfilePhotoSheet({
  subject,
  hasPhoto,
  onClose,
}: {
  subject: PhotoSubject;
  hasPhoto: boolean;
  onClose(): void;
}): ReactElement {
  const { api, device, invalidateRoutes } = useUserScope();
  const { picker, compressor, files } = device;
  const removePhoto = useRouteMutation('removeProfilePhoto', { invalidates: PEOPLE_ROUTE_NAMES });

  async function choosePhoto(source: 'camera' | 'library'): Promise<void> {
    if (source === 'camera' && !(await picker.requestCameraPermission())) {
      return device.feedback.showToast('Allow camera in settings', 'error');
    }
    const [file] = await (source === 'camera' ? picker.openCamera('photo') : picker.openLibrary(1));
    if (!file) {
      return;
    }
    const compressedUri = await compressor.compressPhoto(file.uri).catch(() => {
      throw new ApiError(400, {
        code: 'photo_unreadable',
        message: `the picked file of kind ${file.kind} is not a readable photo`,
      });
    });
    const filePath = await files.importFile(compressedUri);
    await api.upload('setProfilePhoto', subject, filePath, () => {}).finally(() => files.remove(filePath));
    await invalidateRoutes(PEOPLE_ROUTE_NAMES);
    onClose();
  }
  const { mutate, isPending, error } = useMutation({ mutationFn: choosePhoto });

  return (
    <Sheet title="Profile photo" subtitle="Other families never see it." onClose={onClose}>
      {picker.hasCamera && (
        <Button label="Take a photo" icon={Camera} disabled={isPending} onPress={() => mutate('camera')} />
      )}
      <Button
        label="Choose from library"
        icon={Images}
        variant="secondary"
        isLoading={isPending}
        onPress={() => mutate('library')}
      />
      {hasPhoto && (
        <Button
          label="Remove photo"
          variant="danger"
          isLoading={removePhoto.isPending}
          onPress={() => removePhoto.mutate(subject, { onSuccess: onClose })}
        />
      )}
      <FieldError message={error ? getErrorMessage(error) : undefined} />
    </Sheet>
  );
}
