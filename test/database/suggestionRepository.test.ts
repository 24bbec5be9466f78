import {
  listMostUsedCategoryIds,
  listNoteSuggestions,
} from '../../src/database/suggestionRepository';
import { saveTestRule } from '../helpers/scheduleFixtures';
import { createTestContext, saveTransactions, TODAY } from '../helpers/testContext';

async function createDatabaseWith(overridesList) {
  const context = await createTestContext();
  await saveTransactions(context, overridesList);
  return context.database;
}

function suggestNotes(database, text) {
  return listNoteSuggestions(database, { type: 'expense', text, today: TODAY });
}

async function suggestNoteTexts(notes, text) {
  const database = await createDatabaseWith(notes.map((note) => ({ note })));
  return (await suggestNotes(database, text)).map((suggestion) => suggestion.note);
}

describe('listMostUsedCategoryIds', () => {
  test('orders the categories of one type by use', async () => {
    const database = await createDatabaseWith([
      { categoryId: 'food' },
      { categoryId: 'travel' },
      { categoryId: 'travel' },
      { type: 'income' },
    ]);

    expect(await listMostUsedCategoryIds(database, 'expense', TODAY)).toEqual(['travel', 'food']);
  });

  test('ignores transactions that a recurring rule created', async () => {
    const context = await createTestContext();
    await saveTestRule(context);
    const { id: recurringId } = await context.database.selectOne('SELECT id FROM recurring_rules');
    await saveTransactions(context, [{ categoryId: 'food' }, { categoryId: 'bills', recurringId }]);

    expect(await listMostUsedCategoryIds(context.database, 'expense', TODAY)).toEqual(['food']);
  });

  test('counts only the latest 500 transactions', async () => {
    const database = await createDatabaseWith([
      ...Array(600).fill({ categoryId: 'travel', date: '2025-01-01' }),
      ...Array(500).fill({ categoryId: 'food' }),
    ]);

    expect(await listMostUsedCategoryIds(database, 'expense', TODAY)).toEqual(['food']);
  });
});

describe('listNoteSuggestions', () => {
  test('ignores case and accents', async () => {
    expect(await suggestNoteTexts(['Éclair', 'Taxi'], 'ECL')).toEqual(['Éclair']);
  });

  test('matches the start of any word, not its middle', async () => {
    expect(await suggestNoteTexts(['Airport taxi', 'Syntax book'], 'tax')).toEqual([
      'Airport taxi',
    ]);
  });

  test('lists each note once, most used first', async () => {
    expect(await suggestNoteTexts(['Coffee', 'Coffee', 'Cake'], 'c')).toEqual(['Coffee', 'Cake']);
  });

  test('treats % as an ordinary character', async () => {
    expect(await suggestNoteTexts(['Taxi'], '%')).toEqual([]);
  });

  test('suggests nothing for blank text', async () => {
    expect(await suggestNoteTexts(['Taxi'], ' ')).toEqual([]);
  });

  test('returns at most five notes', async () => {
    const notes = Array.from({ length: 12 }, (_, index) => `Note ${index}`);

    expect(await suggestNoteTexts(notes, 'n')).toHaveLength(5);
  });

  test('finds a note older than the latest 500 transactions', async () => {
    const notes = ['Passport', ...Array(500).fill('Coffee')];

    expect(await suggestNoteTexts(notes, 'pass')).toEqual(['Passport']);
  });

  test('carries the category and payment method of the last use', async () => {
    const database = await createDatabaseWith([
      { note: 'Taxi' },
      { note: 'Taxi', categoryId: 'transport', paymentMethodId: 'cash' },
    ]);

    expect(await suggestNotes(database, 'ta')).toEqual([
      { note: 'Taxi', categoryId: 'transport', paymentMethodId: 'cash' },
    ]);
  });

  test('leaves out notes of the other type', async () => {
    const database = await createDatabaseWith([{ type: 'income', note: 'Tax refund' }]);

    expect(await suggestNotes(database, 'ta')).toEqual([]);
  });
});
