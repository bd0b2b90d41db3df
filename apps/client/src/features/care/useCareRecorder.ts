import type { CareEntryInput } from '@childcare/core/care/careEntry.ts';
import { useServices } from '../../app/contexts';
import { useEnqueue } from '../../sync/useOutbox';
import { createEntryInput, getChoice, listSavedMeals, type CareDraft } from './careDraft';
import { describeEntry } from './careLabels';
import { careWrite } from './careWrite';
import type { CareDay, LoggedEntry } from './useCareDays';

/** Each method resolves to false, after a toast, if the device could not store a write. */
interface CareRecorder {
  saveChoice(draft: CareDraft, day: CareDay): Promise<boolean>;
  removeEntry(day: CareDay, entry: LoggedEntry): Promise<boolean>;
}

function createRemoval({ syncStatus: _status, recordedByName: _name, ...input }: LoggedEntry): CareEntryInput {
  return { ...input, isRemoved: true };
}

export function useCareRecorder(): CareRecorder {
  const { device, serverClock } = useServices();
  const enqueue = useEnqueue(careWrite);

  async function queueInputs(day: CareDay, inputs: CareEntryInput[]): Promise<boolean> {
    try {
      for (const input of inputs) {
        await enqueue(input, { label: `${day.name}: ${describeEntry(input)}${input.isRemoved ? ' (removed)' : ''}` });
      }
    } catch {
      device.feedback.showToast('Not saved. Check this device’s storage.', 'error');
      return false;
    }
    return true;
  }

  return {
    saveChoice(draft, day) {
      const choice = getChoice(draft, day);
      if (!choice) {
        return Promise.resolve(true);
      }
      const input = { ...createEntryInput(draft, day, choice, serverClock.getNow()), entryId: device.createId() };
      const savedMeals = listSavedMeals(draft, day);
      const savedMeal = savedMeals.at(-1);
      // A corrected amount keeps the meal's time and note, unless the draft sets them.
      const keptDetails = savedMeal && {
        occurredAt: draft.time ? input.occurredAt : savedMeal.occurredAt,
        note: draft.note || savedMeal.note,
      };
      return queueInputs(day, [{ ...input, ...keptDetails }, ...savedMeals.map(createRemoval)]);
    },
    removeEntry: (day, entry) => queueInputs(day, [createRemoval(entry)]),
  };
}
