import { useNavigation } from '@react-navigation/native';
import type { CategoryBreakdown } from '@waypurse/domain/categories/breakdown';
import type { ExpenseFilter } from '@waypurse/domain/expenses/filters';
import type { ReactNode } from 'react';

import { CategoryStrip } from '@/components/CategoryStrip';
import { CategoryTile } from '@/components/IconTile';
import { Section } from '@/components/layout/Section';
import { Stack } from '@/components/layout/Stack';
import { Money } from '@/components/Money';
import { ListRow } from '@/components/rows/ListRow';
import { ExpandableRows } from '@/components/rows/ExpandableRows';

interface CategoryBreakdownSectionProps extends Pick<CategoryBreakdown, 'lines'> {
  /** Selects the expenses that `lines` sum. A row opens those of its category. */
  filter: ExpenseFilter;
}

export function CategoryBreakdownSection({
  lines,
  filter,
}: CategoryBreakdownSectionProps): ReactNode {
  const { navigate } = useNavigation();
  if (lines.length === 0) return null;
  return (
    <Section title="By category">
      <Stack>
        <CategoryStrip lines={lines} />
        <ExpandableRows
          noun="categories"
          items={lines}
          renderItem={({ category, amountMinor }) => (
            <ListRow
              key={category.id}
              title={category.name}
              leading={<CategoryTile category={category} size="sm" />}
              trailing={<Money amountMinor={amountMinor} />}
              hasChevron
              onPress={() => navigate('FilteredExpenses', { ...filter, categoryId: category.id })}
            />
          )}
        />
      </Stack>
    </Section>
  );
}
