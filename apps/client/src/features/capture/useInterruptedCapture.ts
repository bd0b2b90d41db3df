import { useEffect, useEffectEvent } from 'react';
import { useProfile, useUserScope } from '../../app/contexts';
import { useNavigator } from '../../navigation/useNavigator';
import { importPickedFile } from '../media/localFiles';
import { addCaptureItem } from './captureStore';

/** Reopens Capture with the photo that the camera returned after Android had ended the app. */
export function useInterruptedCapture(): void {
  const scope = useUserScope();
  const { role } = useProfile();
  const navigator = useNavigator();

  const restoreCapture = useEffectEvent(async () => {
    const files = role === 'parent' ? [] : await scope.device.picker.takeInterruptedResult();
    for (const file of files) {
      await addCaptureItem(scope, await importPickedFile(scope, file));
    }
    if (files.length > 0) {
      navigator.open('Capture');
    }
  });

  useEffect(() => {
    restoreCapture().catch(() => scope.device.feedback.showToast('The last photo couldn’t be recovered', 'error'));
  }, [scope]);
}
