import { useState } from 'react';

const PAGE_SIZE = 100;

/**
 * How many items to give a `PanelList`, which lays out every item that it is given. Call
 * `extendLimit` from `onEndReached`, with the number of items in the list.
 */
export function usePageLimit(): [limit: number, extendLimit: (itemCount: number) => void] {
  const [limit, setLimit] = useState(PAGE_SIZE);

  function extendLimit(itemCount: number): void {
    if (itemCount >= limit) setLimit(itemCount + PAGE_SIZE);
  }

  return [limit, extendLimit];
}
