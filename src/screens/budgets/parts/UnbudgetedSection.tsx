import type { UnbudgetedLine } from '@waypurse/domain/budgets/summary';
import type { ReactNode } from 'react';

import { CategoryTile } from '@/components/IconTile';
import { Section } from '@/components/layout/Section';
import { Money } from '@/components/Money';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';

interface UnbudgetedSectionProps {
  lines: readonly UnbudgetedLine[];
  onSetLimit(categoryId: string): void;
}

export function UnbudgetedSection({ lines, onSetLimit }: UnbudgetedSectionProps): ReactNode {
  if (lines.length === 0) return null;
  return (
    <Section title="Spent without a limit" variant="label">
      <RowGroup>
        {lines.map(({ category, spentMinor }) => (
          <ListRow
            key={category.id}
            title={category.name}
            subtitle="Set a limit"
            leading={<CategoryTile category={category} size="sm" />}
            trailing={<Money amountMinor={spentMinor} />}
            onPress={() => onSetLimit(category.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
