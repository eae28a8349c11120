import { listCategories } from '@waypurse/domain/categories/queries';
import { getCategoryTotals } from '@waypurse/domain/expenses/totals';
import { formatMoney } from '@waypurse/domain/money/format';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { CategoryTile } from '@/components/IconTile';
import { PanelScreen } from '@/components/layout/PanelScreen';
import { openSheet } from '@/components/overlays/overlayStore';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { PendingIcon } from '@/components/sync/PendingIcon';
import { useCurrentMonth } from '@/data/clock';
import { useLedger, useUser } from '@/data/ledger';

import { CategoryEditor } from './CategoryEditor';

export function CategoriesScreen(): ReactNode {
  const ledger = useLedger();
  const user = useUser();
  const totals = getCategoryTotals(ledger, useCurrentMonth());
  return (
    <PanelScreen
      title="Categories"
      actions={
        <IconButton
          icon="plus"
          label="Add category"
          onPress={() => openSheet(CategoryEditor, {})}
        />
      }
    >
      <RowGroup>
        {listCategories(ledger).map((category) => {
          const spentMinor = totals.get(category.id);
          return (
            <ListRow
              key={category.id}
              title={category.name}
              subtitle={spentMinor ? `${formatMoney(spentMinor, user)} this month` : undefined}
              leading={<CategoryTile category={category} size="sm" />}
              marker={<PendingIcon table="categories" id={category.id} />}
              hasChevron
              onPress={() => openSheet(CategoryEditor, { initial: category })}
            />
          );
        })}
      </RowGroup>
    </PanelScreen>
  );
}
