import type { ImportChoices, ImportDraft } from '@waypurse/domain/imports/draft';
import type { ImportPlan } from '@waypurse/domain/imports/plan';
import { isProblem } from '@waypurse/domain/imports/review';
import { formatCount } from '@waypurse/domain/text/text';
import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { IconTile } from '@/components/IconTile';
import { joinFacts } from '@/components/joinFacts';
import { Stack } from '@/components/layout/Stack';
import { openSheet } from '@/components/overlays/overlayStore';
import { CardRow } from '@/components/rows/CardRow';

import { CONVENTION_LABELS } from '../labels';
import { FileSettingsSheet } from '../sheets/FileSettingsSheet';
import { RateSheet } from '../sheets/RateSheet';
import type { ImportFlow } from '../useImportFlow';

interface ReviewNoticesProps {
  flow: ImportFlow;
  draft: ImportDraft;
  plan: ImportPlan;
  onShowExcluded(): void;
}

/** How the file was read, and whatever keeps some of its rows out. */
export function ReviewNotices({
  flow,
  draft,
  plan,
  onShowExcluded,
}: ReviewNoticesProps): ReactNode {
  const { file, choices, statement } = draft;
  const { rates } = choices;
  const { dateOrder } = statement.conventions;
  const problemCount = plan.omitted.filter(isProblem).length;
  const duplicateCount = plan.omitted.filter(({ reason }) => reason === 'duplicate').length;
  const onChange = (change: Partial<ImportChoices>): void =>
    flow.applyChoices(file, { ...choices, ...change });

  return (
    <Stack gap="sm">
      <CardRow
        title="How this file is read"
        subtitle={joinFacts(
          choices.accountName,
          dateOrder && CONVENTION_LABELS[dateOrder],
          statement.rows[0]?.currency === null && draft.currency,
        )}
        leading={<IconTile icon="tune-variant" size="sm" />}
        hasChevron
        onPress={() =>
          openSheet(FileSettingsSheet, {
            draft,
            onChange,
            onChangeAccount: () => flow.changeAccount(draft),
          })
        }
      />
      {[...plan.foreignRowCounts]
        .filter(([currency]) => !rates?.[currency])
        .map(([currency, rowCount]) => (
          <Banner
            key={currency}
            tone="warning"
            message={`${formatCount(rowCount, 'row')} in ${currency} can’t be imported without a rate.`}
            action={{
              label: `Set ${currency} rate`,
              onPress: () => openSheet(RateSheet, { currency, rates, onChange }),
            }}
          />
        ))}
      {problemCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(problemCount, 'row')} can’t be read or saved, so the totals may differ from your bank’s.`}
          action={{ label: 'See why', onPress: onShowExcluded }}
        />
      )}
      {duplicateCount > 0 && (
        <Banner
          tone="brand"
          message={`${formatCount(duplicateCount, 'row is', 'rows are')} already in Waypurse and won’t be added again.`}
        />
      )}
    </Stack>
  );
}
