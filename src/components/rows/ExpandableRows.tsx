import { type ReactNode, useState } from 'react';

import { Button } from '../controls/Button';
import { RowGroup } from './RowGroup';

interface ExpandableRowsProps<Item> {
  /** What the items are, in the plural, for the button's accessible name. */
  noun: string;
  items: readonly Item[];
  /** Must return an element with a key. */
  renderItem(item: Item): ReactNode;
}

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 20;

/** The first few of `items` in a group, with a button that reveals the next page. */
export function ExpandableRows<Item>({
  noun,
  items,
  renderItem,
}: ExpandableRowsProps<Item>): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextCount = Math.min(items.length - rowCount, PAGE_SIZE);
  // The button takes as much room as one more row.
  if (nextCount <= 1) return <RowGroup>{items.map(renderItem)}</RowGroup>;
  return (
    <RowGroup>
      {items.slice(0, rowCount).map(renderItem)}
      <Button
        variant="text"
        label={`Show ${nextCount} more`}
        accessibleName={`Show ${nextCount} more ${noun}`}
        onPress={() => setRowCount(rowCount + PAGE_SIZE)}
      />
    </RowGroup>
  );
}
