import type { ExpenseFilter } from '@waypurse/domain/expenses/filters';
import { VEHICLE_COST_TYPES } from '@waypurse/domain/records/tables/expenses';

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
    isEventOnly: readFlagParam(params.isEventOnly),
    vehicleId: readTextParam(params.vehicleId),
    vehicleCostType: VEHICLE_COST_TYPES.find((type) => type === params.vehicleCostType),
    merchant: readTextParam(params.merchant),
    search: readTextParam(params.search),
  };
}
