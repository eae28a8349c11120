import { useNavigation } from '@react-navigation/native';
import type { CategoryBreakdown } from '@waypurse/domain/categories/breakdown';
import type { ExpenseFilter } from '@waypurse/domain/expenses/filters';
import type { ReactNode } from 'react';

import { CategoryStrip } from './CategoryStrip';
import { CategoryTile } from './IconTile';
import { Section } from './layout/Section';
import { Stack } from './layout/Stack';
import { Money } from './Money';
import { ListRow } from './rows/ListRow';
import { RowGroup } from './rows/RowGroup';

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
        <RowGroup>
          {lines.map(({ category, amountMinor }) => (
            <ListRow
              key={category.id}
              title={category.name}
              leading={<CategoryTile category={category} size="sm" />}
              trailing={<Money amountMinor={amountMinor} />}
              hasChevron
              onPress={() => navigate('FilteredExpenses', { ...filter, categoryId: category.id })}
            />
          ))}
        </RowGroup>
      </Stack>
    </Section>
  );
}
