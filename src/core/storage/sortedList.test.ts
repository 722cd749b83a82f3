import fc from 'fast-check';

import { updateSortedList } from './sortedList';

const compareByValue = (first, second) => first.value - second.value;
const itemsArbitrary = fc.array(fc.record({ value: fc.nat(50) }), { maxLength: 150, size: 'max' });

test('agrees with a full sort after any removals and additions', () => {
  fc.assert(
    fc.property(itemsArbitrary, itemsArbitrary, itemsArbitrary, (keptItems, removedItems, addedItems) => {
      const previousSortedItems = [...keptItems, ...removedItems].sort(compareByValue);
      const items = [...addedItems, ...keptItems];
      const sortedItems = updateSortedList(previousSortedItems, items, compareByValue);
      expect(sortedItems).toEqual([...items].sort(compareByValue));
      expect(items.every((item) => sortedItems.includes(item))).toBe(true);
    }),
  );
});

test('compares a logarithmic number of items after one change', () => {
  const previousSortedItems = Array.from({ length: 1000 }, (_, value) => ({ value }));
  const compare = jest.fn(compareByValue);
  updateSortedList(previousSortedItems, [...previousSortedItems.slice(1), { value: 500.5 }], compare);
  expect(compare.mock.calls.length).toBeLessThanOrEqual(10);
});
