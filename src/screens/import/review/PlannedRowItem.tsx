import type { Day } from '@waypurse/domain/calendar/day';
import { formatDay } from '@waypurse/domain/calendar/format';
import type { ReviewFlag, PlannedRow, RowKind } from '@waypurse/domain/imports/plan';
import { type ReviewEdits, setIncluded } from '@waypurse/domain/imports/review';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { joinFacts } from '@/components/joinFacts';
import { Card } from '@/components/layout/Card';
import { Money } from '@/components/Money';
import { openSheet } from '@/components/overlays/overlayStore';
import { ListRow } from '@/components/rows/ListRow';
import { Text } from '@/components/Text';
import { useRow } from '@/data/ledger';
import { createThemedStyles } from '@/themes/ThemeContext';
import { size, spacing } from '@/themes/tokens';

import { RowSheet } from '../sheets/RowSheet';

const REVIEW_FLAG_LABELS = {
  transfer: 'Looks like a transfer between your accounts',
  repayment: 'Looks like a card repayment',
  openingBalance: 'Looks like an opening balance',
};

function describeReviewFlag(reviewFlag: ReviewFlag, rowDate: Day): string {
  if (typeof reviewFlag === 'string') return REVIEW_FLAG_LABELS[reviewFlag];
  return `May repeat ${reviewFlag.name ?? 'your entry'} of ${formatDay(reviewFlag.date, rowDate)}`;
}

interface PlannedRowItemProps {
  row: PlannedRow;
  isIncluded: boolean;
  kind: RowKind;
  categoryId: string;
  /** Set if the import will create the category. */
  newCategoryName: string | undefined;
  onEdit(update: (edits: ReviewEdits) => ReviewEdits): void;
}

export function PlannedRowItem({
  row,
  isIncluded,
  kind,
  categoryId,
  newCategoryName,
  onEdit,
}: PlannedRowItemProps): ReactNode {
  const styles = useStyles();
  const categoryName = useRow('categories', categoryId)?.name ?? newCategoryName;
  const title = row.merchant ?? 'No merchant';
  const day = formatDay(row.date);
  return (
    <Card isPadded={false} style={styles.card}>
      <Pressable
        role="checkbox"
        aria-checked={isIncluded}
        aria-label={`Import ${title}, ${day}`}
        onPress={() => onEdit((edits) => setIncluded(edits, [row], !isIncluded))}
        style={({ pressed }) => [styles.checkbox, pressed && styles.pressed]}
      >
        <Icon
          name={isIncluded ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size="lg"
          color={isIncluded ? 'brandText' : 'secondaryText'}
        />
      </Pressable>
      <View style={styles.details}>
        <ListRow
          title={title}
          subtitle={joinFacts(
            day,
            kind === 'refund' && 'Refund',
            kind === 'income' ? 'Income' : categoryName,
          )}
          trailing={<Money amountMinor={row.amountMinor} isInflow={kind !== 'expense'} />}
          onPress={() => openSheet(RowSheet, { row, initial: { kind, categoryId }, onEdit })}
        >
          {row.reviewFlag === null ? (
            !isIncluded && <Text variant="caption">You unticked this row</Text>
          ) : (
            <Text variant="caption" color="warning">
              {describeReviewFlag(row.reviewFlag, row.date)}
            </Text>
          )}
        </ListRow>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row' },
  // The checkbox covers the row's leading padding.
  checkbox: { zIndex: 1, width: size.field, alignItems: 'center', justifyContent: 'center' },
  details: { flex: 1, marginLeft: -spacing.lg },
  pressed: { backgroundColor: colors.pressed },
}));
