import fc from 'fast-check';

import { createYielder } from '../async/timeSlicing';
import { findInsertionIndex, mergeSortedLists } from './sortedList';

const compareNumbers = (first, second) => first - second;
const sortNumbers = (numbers) => [...numbers].sort(compareNumbers);
const sortedListArbitrary = fc.array(fc.nat(50)).map(sortNumbers);

test('an insertion agrees with a full sort', () => {
  fc.assert(
    fc.property(sortedListArbitrary, fc.nat(50), (sortedItems, item) => {
      const items = [...sortedItems];
      items.splice(findInsertionIndex(items, item, compareNumbers), 0, item);
      expect(items).toEqual(sortNumbers([...sortedItems, item]));
    }),
  );
});

test('an insertion compares a logarithmic number of items', () => {
  const compare = jest.fn(compareNumbers);
  findInsertionIndex([...Array(1000).keys()], 500.5, compare);
  expect(compare.mock.calls.length).toBeLessThanOrEqual(10);
});

test('a merge agrees with a full sort', () =>
  fc.assert(
    fc.asyncProperty(fc.array(sortedListArbitrary), async (lists) => {
      expect(await mergeSortedLists(lists, compareNumbers, createYielder())).toEqual(
        sortNumbers(lists.flat()),
      );
    }),
  ));

test('a merge of two long lists offers to release the thread repeatedly', async () => {
  const yieldIfDue = jest.fn(async () => undefined);
  const list = [...Array(10_000).keys()];
  await mergeSortedLists([list, list], compareNumbers, yieldIfDue);
  expect(yieldIfDue.mock.calls.length).toBeGreaterThanOrEqual(10);
});
