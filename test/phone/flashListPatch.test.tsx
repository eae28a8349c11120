/** Each of these fails without the FlashList patch in `patches/`. */
import { FlashList } from '@shopify/flash-list';
import { act, fireEventAsync, render, renderAsync, screen } from '@testing-library/react-native';
import { startTransition, Suspense, use, useImperativeHandle, useState } from 'react';
import { ScrollView, Text, View } from 'react-native';

const NEVER_RESOLVED = new Promise(() => {});

function createItems(count: number) {
  return Array.from({ length: count }, (_, index) => ({ name: `Row ${index}` }));
}

function List({ items }) {
  return (
    <FlashList
      data={items}
      keyExtractor={({ name }) => name}
      renderItem={({ item }) => <Text>{item.name}</Text>}
    />
  );
}

function Suspend() {
  return use(NEVER_RESOLVED);
}

/** Suspends after its list has rendered new items, so React discards a transition to them. */
function SuspendingList({ initialItems, setItemsRef }) {
  const [items, setItems] = useState(initialItems);
  useImperativeHandle(setItemsRef, () => setItems);
  return (
    <Suspense>
      <List items={items} />
      {items !== initialItems && <Suspend />}
    </Suspense>
  );
}

test('a list scrolls to its last row after a discarded render of more rows', async () => {
  const setItemsRef = { current: null };
  await renderAsync(<SuspendingList initialItems={createItems(40)} setItemsRef={setItemsRef} />);
  await act(async () => startTransition(() => setItemsRef.current(createItems(100))));

  await fireEventAsync.scroll(screen.UNSAFE_getByType(ScrollView), {
    nativeEvent: { contentOffset: { x: 0, y: 1500 } },
  });

  expect(screen.getByText('Row 39')).toBeOnTheScreen();
});

test('a layout event that arrives after its row was removed is ignored', async () => {
  const { rerender } = render(<List items={createItems(3)} />);
  await screen.findByText('Row 2');
  const lastCell = screen.UNSAFE_getAllByType(View).find(({ props }) => props.index === 2);
  const { onLayout } = lastCell.props;
  rerender(<List items={createItems(1)} />);

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 60 } } })).not.toThrow();
});
