import type { CareEntryType, Meal, MealAmount, ToiletingResult } from '@childcare/core/care/careEntry.ts';
import type { ColumnType } from 'kysely';

export interface CareTables {
  careEntry: {
    orgId: string;
    childId: string;
    id: string;
    date: string;
    type: CareEntryType;
    occurredAt: ColumnType<Date, Date | string, never>;
    meal: Meal | null;
    mealAmount: MealAmount | null;
    volumeMl: number | null;
    toiletingResult: ToiletingResult | null;
    note: string;
    familyNote: string;
    recordedBy: string;
    receivedAt: Date;
    removedBy: string | null;
    removedAt: Date | null;
  };
}
