import { toast } from 'burnt';
import * as Haptics from 'expo-haptics';
import type { Feedback } from './feedback';

export function createFeedback(): Feedback {
  return {
    showToast(message, kind) {
      toast({ title: message, preset: kind === 'error' ? 'error' : 'done', duration: kind === 'error' ? 4 : 2 });
    },
    playHaptic(kind) {
      void (kind === 'tap'
        ? Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)
        : Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
    },
  };
}
