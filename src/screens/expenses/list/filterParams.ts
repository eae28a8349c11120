import type { ExpenseFilter } from '@waypurse/domain/expenses/filters';

import {
  readDayParam,
  readFlagParam,
  readMonthParam,
  readTextParam,
} from '@/navigation/linkParams';

export const NO_PERIOD: ExpenseFilter = { month: undefined, start: undefined, end: undefined };

export function readFilterParams(params: ExpenseFilter): ExpenseFilter {
  return {
    month: readMonthParam(params.month),
    start: readDayParam(params.start),
    end: readDayParam(params.end),
    categoryId: readTextParam(params.categoryId),
    eventId: readTextParam(params.eventId),
    isEverydayOnly: readFlagParam(params.isEverydayOnly),
    search: readTextParam(params.search),
  };
}
