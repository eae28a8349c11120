import { applyChanges, buildLedger } from '../../test/support/ledger';
import { DEFAULT_CATEGORIES } from '../records/defaultCategories';
import { updateRow } from '../writes/changes';
import { assertUniqueCategoryName, listCategories, listCategoriesByRecentUse } from './queries';

const { food, bills, travel, health, housing, other } = DEFAULT_CATEGORIES;
const getNames = (categories) => categories.map((category) => category.name);

test('the user’s own categories follow the defaults by name, before Other', () => {
  const ledger = buildLedger({ categories: [{ name: 'Pets' }, { name: 'gifts' }] });

  expect(getNames(listCategories(ledger)).slice(-4)).toEqual([
    'Entertainment',
    'gifts',
    'Pets',
    'Other',
  ]);
});

test('Other stays last when it is renamed', () => {
  const ledger = applyChanges(buildLedger(), [
    updateRow('categories', other.id, { name: 'Assorted' }),
  ]);

  expect(listCategories(ledger).at(-1).name).toBe('Assorted');
});

test('the three most recently used categories come first', () => {
  const ledger = buildLedger({
    expenses: [housing, bills, travel, health].map(({ id }, index) => ({
      categoryId: id,
      date: `2026-06-1${index}`,
    })),
  });

  const names = getNames(listCategoriesByRecentUse(ledger, '2026-06-20'));

  expect(names.slice(0, 4)).toEqual(['Health', 'Travel', 'Bills', 'Food']);
});

test('an expense that a reminder created does not make its category recent', () => {
  const ledger = buildLedger({
    expenses: [
      { categoryId: travel.id, date: '2026-06-10' },
      { categoryId: housing.id, date: '2026-06-11', reminderId: 'rent' },
    ],
  });

  expect(listCategoriesByRecentUse(ledger, '2026-06-20')[0].name).toBe('Travel');
});

test('a name that differs from another only in case or accents is refused', () => {
  expect(() => assertUniqueCategoryName(buildLedger(), 'new', 'FÓOD')).toThrow(
    'name: You already have “Food”',
  );
});

test('a category can change the case of its own name', () => {
  expect(() => assertUniqueCategoryName(buildLedger(), food.id, 'FOOD')).not.toThrow();
});

test('a category that already shares its name can keep it', () => {
  const ledger = buildLedger({ categories: [{ id: 'duplicate', name: 'Food' }] });

  expect(() => assertUniqueCategoryName(ledger, 'duplicate', 'Food')).not.toThrow();
});
