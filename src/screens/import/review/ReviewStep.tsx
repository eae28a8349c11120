import type { ImportDraft } from '@waypurse/domain/imports/draft';
import type { ImportPlan } from '@waypurse/domain/imports/plan';
import {
  countExcludedRecords,
  getCategoryId,
  getKind,
  isIncluded,
  listReviewItems,
  type ReviewFilter,
  type ReviewItem,
  setIncluded,
  sumIncludedRows,
} from '@waypurse/domain/imports/review';
import { countRows } from '@waypurse/domain/statements/totals';
import { formatCount, formatInteger } from '@waypurse/domain/text/text';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/controls/Button';
import type { Option } from '@/components/controls/option';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { PanelList } from '@/components/layout/PanelList';
import { Section } from '@/components/layout/Section';
import { Stack } from '@/components/layout/Stack';
import { StatTile } from '@/components/layout/StatTile';
import { usePageLimit } from '@/components/layout/usePageLimit';
import { Text } from '@/components/Text';

import { TotalsPanel } from '../TotalsPanel';
import type { ImportFlow } from '../useImportFlow';
import { ImportBar } from './ImportBar';
import { OmittedRow } from './OmittedRow';
import { PlannedRowItem } from './PlannedRowItem';
import { ReviewNotices } from './ReviewNotices';

const FILTER_OPTIONS: Option<ReviewFilter>[] = [
  { value: 'all', label: 'New' },
  { value: 'flagged', label: 'To check' },
  { value: 'excluded', label: 'Left out' },
];
const EMPTY_MESSAGES: Record<ReviewFilter, string> = {
  all: 'This file has no rows to add.',
  flagged: 'No row looks like a transfer or like one that you have.',
  excluded: 'Nothing is left out.',
};

interface ReviewStepProps {
  flow: ImportFlow;
  draft: ImportDraft;
  plan: ImportPlan;
}

export function ReviewStep({ flow, draft, plan }: ReviewStepProps): ReactNode {
  const { edits, setEdits } = flow;
  const [filter, setFilter] = useState<ReviewFilter>('all');
  const [limit, extendLimit] = usePageLimit();
  const items = listReviewItems(plan, edits, filter);
  const pageItems = items.slice(0, limit);
  const totals = sumIncludedRows(plan, edits);
  const excludedCount = countExcludedRecords(plan, totals);
  const hasIncludedRow = items.some((item) => 'id' in item && isIncluded(item, edits));
  const showExcluded = (): void => setFilter('excluded');

  function toggleAll(): void {
    const rows = items.filter((item) => 'id' in item);
    setEdits((current) => setIncluded(current, rows, !hasIncludedRow));
  }

  function renderItem(item: ReviewItem): ReactNode {
    if ('reason' in item) return <OmittedRow omission={item} columns={draft.statement.columns} />;
    const categoryId = getCategoryId(item, edits);
    return (
      <PlannedRowItem
        row={item}
        isIncluded={isIncluded(item, edits)}
        kind={getKind(item, edits)}
        categoryId={categoryId}
        newCategoryName={plan.newParents.get(categoryId)?.name}
        onEdit={setEdits}
      />
    );
  }

  return (
    <Stack gap="none" fill>
      <PanelList
        title="Check and import"
        subtitle={draft.file.name}
        panel={
          <TotalsPanel totals={totals}>
            <StatTile
              label="Left out"
              value={formatInteger(excludedCount)}
              caption={excludedCount > 0 ? 'See why' : 'No rows'}
              onPress={showExcluded}
            />
          </TotalsPanel>
        }
        items={pageItems}
        isIncremental
        getKey={({ record }) => String(record.rowNumber)}
        getItemType={(item) => ('reason' in item ? 'omitted' : 'planned')}
        renderItem={renderItem}
        onEndReached={() => extendLimit(pageItems.length)}
        empty={
          <Text color="secondaryText" align="center">
            {EMPTY_MESSAGES[filter]}
          </Text>
        }
        footer={
          limit >= items.length && (
            <Button variant="text" label="Use another file" onPress={flow.restartFlow} />
          )
        }
      >
        <ReviewNotices flow={flow} draft={draft} plan={plan} onShowExcluded={showExcluded} />
        <SegmentedControl
          label="Rows to show"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
        {items.length > 0 && (
          <Section
            variant="label"
            title={formatCount(items.length, 'row')}
            action={
              filter !== 'excluded' && (
                <Button
                  variant="text"
                  isCompact
                  label={hasIncludedRow ? 'Untick all' : 'Tick all'}
                  onPress={toggleAll}
                />
              )
            }
          />
        )}
      </PanelList>
      <ImportBar
        rowCount={countRows(totals)}
        failure={flow.failure}
        onImport={() => flow.saveDraft(draft, plan, totals)}
      />
    </Stack>
  );
}
