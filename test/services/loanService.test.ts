import { listTransactions } from '../../src/database/transactionRepository';
import { listLoanDues } from '../../src/services/loanDueService';
import {
  deleteLoan,
  loadLoanDetail,
  loadLoanPortfolio,
  recordLoanPayment,
  saveLoan,
  undoLoanPayment,
} from '../../src/services/loanService';
import { deleteTransactions } from '../../src/services/transactionService';
import { buildLoanInput, saveTestLoan } from '../helpers/loanFixtures';
import { createTestContext, failWrites, TODAY } from '../helpers/testContext';

let context;
let loanId;

beforeEach(async () => {
  context = await createTestContext();
  loanId = await saveTestLoan(context);
});

const listExpenses = () => listTransactions(context.database, {}, { limit: 10 });
const loadDetail = () => loadLoanDetail(context.database, loanId);
const undoPayment = (installmentNumber) => undoLoanPayment(context, { loanId, installmentNumber });

function recordPayment(installmentNumber, overrides = {}) {
  const input = { loanId, installmentNumber, paidDate: TODAY, shouldCreateExpense: true };
  return recordLoanPayment(context, { ...input, ...overrides });
}

describe('recordLoanPayment', () => {
  test("creates an expense with the loan's category and payment method", async () => {
    await recordPayment(1);
    expect(await listExpenses()).toMatchObject([
      {
        type: 'expense',
        amount: 888_488,
        categoryId: 'loans',
        paymentMethodId: 'bank-transfer',
        date: TODAY,
        note: 'Car loan',
        loanId,
      },
    ]);
  });

  test('creates no expense when shouldCreateExpense is false', async () => {
    await recordPayment(1, { shouldCreateExpense: false });
    expect(await listExpenses()).toEqual([]);
  });

  test('removes the instalment from the dues', async () => {
    await recordPayment(1);
    const dues = await listLoanDues(context.database, { endDate: '2026-07-31' });
    expect(dues.map((due) => due.date)).toEqual(['2026-07-01']);
  });

  test('refuses the same instalment twice', async () => {
    await recordPayment(1);
    await expect(recordPayment(1)).rejects.toMatchObject({
      messageKey: 'loans.errors.notNextInstallment',
    });
  });

  test('refuses a closed loan', async () => {
    loanId = await saveTestLoan(context, { paidInstallmentCount: 12 });
    await expect(recordPayment(13)).rejects.toMatchObject({
      messageKey: 'loans.errors.notNextInstallment',
    });
  });

  test('changes nothing when the snapshot cannot be written', async () => {
    await failWrites(context, 'net_worth_snapshots');
    await expect(recordPayment(1)).rejects.toMatchObject({ messageKey: 'errors.storageFull' });
    expect(await listExpenses()).toEqual([]);
    expect(await loadDetail()).toMatchObject({ paidCount: 0, payments: [] });
  });
});

describe('undoLoanPayment', () => {
  test('restores the loan and deletes the expense', async () => {
    const expectedDetail = await loadDetail();
    await recordPayment(1);
    await undoPayment(1);
    expect(await loadDetail()).toEqual(expectedDetail);
    expect(await listExpenses()).toEqual([]);
  });

  test('succeeds after the expense has been deleted', async () => {
    await recordPayment(1);
    await deleteTransactions(context, [(await listExpenses())[0].id]);
    await undoPayment(1);
    expect((await loadDetail()).paidCount).toBe(0);
  });

  test('undoes a payment that was entered as already made', async () => {
    loanId = await saveTestLoan(context, { paidInstallmentCount: 4 });
    await undoPayment(4);
    expect((await loadDetail()).paidCount).toBe(3);
  });

  test('refuses any payment but the last', async () => {
    await recordPayment(1);
    await recordPayment(2);
    await expect(undoPayment(1)).rejects.toMatchObject({
      messageKey: 'loans.errors.notLastPayment',
    });
  });
});

describe('saveLoan', () => {
  test('trims the name', async () => {
    await saveLoan(context, { id: loanId, input: buildLoanInput({ name: ' Van ' }) });
    expect((await loadDetail()).loan.name).toBe('Van');
  });

  test('keeps only the payments within a lowered paid count', async () => {
    await recordPayment(1);
    await recordPayment(2);
    await saveLoan(context, { id: loanId, input: buildLoanInput({ paidInstallmentCount: 1 }) });
    expect((await loadDetail()).payments).toMatchObject([{ installmentNumber: 1 }]);
  });

  test('refuses to update a deleted loan', async () => {
    await deleteLoan(context, loanId);
    await expect(saveLoan(context, { id: loanId, input: buildLoanInput() })).rejects.toMatchObject({
      messageKey: 'errors.notFound',
    });
  });
});

test('deleteLoan keeps the expenses of its payments', async () => {
  await recordPayment(1);
  await deleteLoan(context, loanId);
  expect(await listExpenses()).toMatchObject([{ amount: 888_488, loanId: null }]);
});

test('loadLoanPortfolio totals the open loans and lists the soonest due first', async () => {
  await saveTestLoan(context, { name: 'Sooner', startDate: '2026-03-20', paidInstallmentCount: 1 });
  await saveTestLoan(context, { name: 'Repaid', paidInstallmentCount: 12 });
  expect(await loadLoanPortfolio(context.database)).toMatchObject({
    openLoans: [{ loan: { name: 'Sooner' } }, { loan: { name: 'Car loan' } }],
    closedLoans: [{ loan: { name: 'Repaid' } }],
    outstandingAmount: 19_211_512,
    monthlyAmount: 1_776_976,
    endDate: '2027-05-01',
  });
});
