import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export interface MonthRow<Item> {
  items: [Item, ...Item[]];
  /** The month's name on its first row, otherwise null. */
  heading: string | null;
  isLastOfMonth: boolean;
}

interface Options<Item> {
  getDate(item: Item): string;
  today: string;
  columnCount?: number;
}

function formatMonth(date: string, today: string): string {
  return format(parseISO(date), date.slice(0, 4) === today.slice(0, 4) ? 'MMMM' : 'MMMM yyyy');
}

/** Splits items that are sorted by date into rows of `columnCount`. Each month starts a new row. */
export function createMonthRows<Item>(
  items: readonly Item[],
  { getDate, today, columnCount = 1 }: Options<Item>,
): MonthRow<Item>[] {
  const rows: MonthRow<Item>[] = [];
  for (const item of items) {
    const lastRow = rows.at(-1);
    if (!lastRow || getDate(lastRow.items[0]).slice(0, 7) !== getDate(item).slice(0, 7)) {
      rows.push({ items: [item], heading: formatMonth(getDate(item), today), isLastOfMonth: true });
    } else if (lastRow.items.length < columnCount) {
      lastRow.items.push(item);
    } else {
      lastRow.isLastOfMonth = false;
      rows.push({ items: [item], heading: null, isLastOfMonth: true });
    }
  }
  return rows;
}
