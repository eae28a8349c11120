import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { ALL_TIME } from '@waypurse/domain/calendar/day';
import { findMerchant } from '@waypurse/domain/merchants/merchants';
import { getMerchantSpending } from '@waypurse/domain/merchants/spending';
import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { EmptyState } from '@/components/feedback/EmptyState';
import { PanelScreen } from '@/components/layout/PanelScreen';
import { openSheet } from '@/components/overlays/overlayStore';
import { useLedger } from '@/data/ledger';
import { readDayParam, readTextParam } from '@/navigation/linkParams';
import type { RouteParams, ScreenProps } from '@/navigation/params';
import { ExpenseList } from '@/screens/expenses/ExpenseList';

import { MerchantTotals } from './parts/MerchantTotals';
import { MerchantTrend } from './parts/MerchantTrend';
import { RenameMerchantSheet } from './parts/RenameMerchantSheet';

const SCOPE_OPTIONS = [
  { value: false, label: 'This period' },
  { value: true, label: 'All time' },
];

export function MerchantScreen({ params }: ScreenProps<'Merchant'>): ReactNode {
  const navigation = useNavigation<NativeStackNavigationProp<Pick<RouteParams, 'Merchant'>>>();
  const [isAllTime, setIsAllTime] = useState(false);
  const name = readTextParam(params.name) ?? '';
  const start = readDayParam(params.start);
  const end = readDayParam(params.end);
  const merchant = findMerchant(useLedger(), name);

  if (!merchant) {
    return (
      <PanelScreen title={name}>
        <EmptyState
          icon="store-off"
          title="No expenses here"
          message="This merchant may have been renamed, or its expenses deleted."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </PanelScreen>
    );
  }

  const period = start && end ? { start, end } : null;
  const range = isAllTime ? null : period;
  const spending = getMerchantSpending(merchant, range ?? ALL_TIME);
  const showRenamed = (newName: string): void => navigation.setParams({ name: newName });
  return (
    <ExpenseList
      title={merchant.name}
      actions={
        <IconButton
          icon="pencil"
          label="Rename or merge"
          onPress={() => openSheet(RenameMerchantSheet, { merchant, onRenamed: showRenamed })}
        />
      }
      panel={
        <>
          {period && (
            <SegmentedControl
              label="Period"
              options={SCOPE_OPTIONS}
              value={isAllTime}
              onChange={setIsAllTime}
            />
          )}
          <MerchantTotals spending={spending} range={range} />
        </>
      }
      expenses={spending.expenses}
    >
      <MerchantTrend merchant={merchant} range={range} />
    </ExpenseList>
  );
}
