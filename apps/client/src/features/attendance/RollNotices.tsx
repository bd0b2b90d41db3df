import { addCalendarDays } from '@childcare/core/dates/calendarDate.ts';
import { formatDay } from '@childcare/core/dates/formatDate.ts';
import { getFullName } from '@childcare/core/people/child.ts';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import History from 'lucide-react-native/icons/rotate-ccw';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Banner, BannerSpacingContext } from '../../ui/Banner';
import type { RollEntry } from './roll';
import type { Roll } from './useRoll';

const MAX_OPEN_NOTICE_COUNT = 3;

interface Props {
  roll: Roll;
  date: string;
  today: string;
  onOpen(entry: RollEntry): void;
  onReturnToToday(): void;
}

export function PartialRollNotice(): ReactElement {
  return <Banner icon={Info} tone="neutral" message="Records from other devices may be missing for this day." />;
}

export function RollNotices({ roll, date, today, onOpen, onReturnToToday }: Props): ReactElement {
  const formatOpenDay = (openDate: string): string =>
    openDate === addCalendarDays(today, -1) ? 'yesterday' : `on ${formatDay(openDate)}`;
  const hiddenCount = roll.openEntries.length - MAX_OPEN_NOTICE_COUNT;
  return (
    <BannerSpacingContext value={10}>
      {date !== today && (
        <Banner icon={History} tone="blue" message={`${formatDay(date)}. Back to today`} onPress={onReturnToToday} />
      )}
      {roll.isPartial && <PartialRollNotice />}
      {roll.openEntries.slice(0, MAX_OPEN_NOTICE_COUNT).map((entry) => (
        <Banner
          key={`${entry.child.id}/${entry.date}`}
          icon={ClockAlert}
          tone="rose"
          message={`${getFullName(entry.child)} wasn’t signed out ${formatOpenDay(entry.date)}.`}
          onPress={() => onOpen(entry)}
        />
      ))}
      {hiddenCount > 0 && (
        <Banner icon={ClockAlert} tone="rose" message={`${hiddenCount} more to check after these.`} />
      )}
    </BannerSpacingContext>
  );
}
