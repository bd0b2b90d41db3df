import type { CareEntry, CareEntryType, Meal, MealAmount, ToiletingResult } from '@childcare/core/care/careEntry.ts';
import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Baby from 'lucide-react-native/icons/baby';
import Milk from 'lucide-react-native/icons/milk';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { Tone } from '../../ui/tokens';

export const CARE_CATEGORIES = ['meal', 'sleep', 'toileting', 'bottle', 'sunscreen'] as const;
export type CareCategory = (typeof CARE_CATEGORIES)[number];

export const CATEGORY_DETAILS: Record<CareCategory, { label: string; icon: LucideIcon; tone: Tone }> = {
  meal: { label: 'Meal', icon: Apple, tone: 'amber' },
  sleep: { label: 'Sleep', icon: Moon, tone: 'violet' },
  toileting: { label: 'Toileting', icon: Baby, tone: 'green' },
  bottle: { label: 'Bottle', icon: Milk, tone: 'blue' },
  sunscreen: { label: 'Sunscreen', icon: Sun, tone: 'rose' },
};

export const MEAL_LABELS: Record<Meal, string> = {
  breakfast: 'Breakfast',
  morning_tea: 'Morning tea',
  lunch: 'Lunch',
  afternoon_tea: 'Afternoon tea',
  late_snack: 'Late snack',
};

const AMOUNT_LABELS: Record<MealAmount, string> = { none: 'Didn’t eat', some: 'Ate some', all: 'Ate all' };

const TOILETING_LABELS: Record<ToiletingResult, string> = {
  dry: 'Dry',
  wet: 'Wet',
  soiled: 'Soiled',
  toilet: 'Used the toilet',
};

export function getCareCategory(type: CareEntryType): CareCategory {
  return type === 'sleep_start' || type === 'sleep_check' || type === 'sleep_end' ? 'sleep' : type;
}

/** "Lunch", "Bottle" */
export function getEntrySubject({ type, meal }: CareEntry): string {
  return meal ? MEAL_LABELS[meal] : CATEGORY_DETAILS[getCareCategory(type)].label;
}

/** "Ate all", "150 mL" */
export function getEntryResult({ type, mealAmount, volumeMl, toiletingResult }: CareEntry): string {
  return {
    meal: mealAmount ? AMOUNT_LABELS[mealAmount] : '',
    bottle: `${volumeMl} mL`,
    toileting: toiletingResult ? TOILETING_LABELS[toiletingResult] : '',
    sunscreen: 'Applied',
    sleep_start: 'Fell asleep',
    sleep_check: 'Checked',
    sleep_end: 'Woke up',
  }[type];
}

/** "Lunch · Ate all" */
export function describeEntry(entry: CareEntry): string {
  return `${getEntrySubject(entry)} · ${getEntryResult(entry)}`;
}

/** "45 min", "1 h 10" */
export function formatDuration(minuteCount: number): string {
  const hourCount = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hourCount === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hourCount} h` : `${hourCount} h ${String(minutes).padStart(2, '0')}`;
}
