import { ALL_TIME, type Day, type DayRange, getYear, getYearRange } from '../calendar/day';
import { addMonths, getMonthOfDay, getMonthRange } from '../calendar/month';

export type ExportPeriod = 'allTime' | 'thisMonth' | 'lastMonth' | 'thisYear' | 'lastYear';

export function getExportRange(period: ExportPeriod, today: Day, monthStartDay: number): DayRange {
  const month = getMonthOfDay(today, monthStartDay);
  switch (period) {
    case 'allTime':
      return ALL_TIME;
    case 'thisMonth':
      return getMonthRange(month, monthStartDay);
    case 'lastMonth':
      return getMonthRange(addMonths(month, -1), monthStartDay);
    case 'thisYear':
      return getYearRange(getYear(today));
    case 'lastYear':
      return getYearRange(getYear(today) - 1);
  }
}
