import type { Loan, LoanPayment } from '../domain/loan';
import type { SqlExecutor } from './database';

type LoanRow = Omit<Loan, 'isCountedInNetWorth'> & { isCountedInNetWorth: number };

const SELECT_LOANS = `
  SELECT id, name, principal_amount AS principalAmount, annual_rate_percent AS annualRatePercent,
    installment_amount AS installmentAmount, start_date AS startDate, month_count AS monthCount,
    paid_installment_count AS paidInstallmentCount, category_id AS categoryId,
    payment_method_id AS paymentMethodId, is_counted_in_net_worth AS isCountedInNetWorth
  FROM loans`;

function toLoan(row: LoanRow): Loan {
  return { ...row, isCountedInNetWorth: row.isCountedInNetWorth === 1 };
}

/** In creation order. */
export async function listLoans(executor: SqlExecutor): Promise<Loan[]> {
  return (await executor.selectAll<LoanRow>(`${SELECT_LOANS} ORDER BY rowid`)).map(toLoan);
}

export async function findLoan(executor: SqlExecutor, id: string): Promise<Loan | null> {
  const row = await executor.selectOne<LoanRow>(`${SELECT_LOANS} WHERE id = ?`, [id]);
  return row && toLoan(row);
}

export async function upsertLoan(executor: SqlExecutor, loan: Loan): Promise<void> {
  await executor.run(
    `INSERT INTO loans (id, name, principal_amount, annual_rate_percent, installment_amount,
       start_date, month_count, paid_installment_count, category_id, payment_method_id,
       is_counted_in_net_worth)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name,
       principal_amount = excluded.principal_amount,
       annual_rate_percent = excluded.annual_rate_percent,
       installment_amount = excluded.installment_amount, start_date = excluded.start_date,
       month_count = excluded.month_count, paid_installment_count = excluded.paid_installment_count,
       category_id = excluded.category_id, payment_method_id = excluded.payment_method_id,
       is_counted_in_net_worth = excluded.is_counted_in_net_worth`,
    [
      loan.id,
      loan.name,
      loan.principalAmount,
      loan.annualRatePercent,
      loan.installmentAmount,
      loan.startDate,
      loan.monthCount,
      loan.paidInstallmentCount,
      loan.categoryId,
      loan.paymentMethodId,
      Number(loan.isCountedInNetWorth),
    ],
  );
}

/** Also deletes the loan's payments and unlinks its transactions, through foreign keys. */
export async function deleteLoanRow(executor: SqlExecutor, id: string): Promise<void> {
  await executor.run('DELETE FROM loans WHERE id = ?', [id]);
}

/** In instalment order. */
export function listLoanPayments(executor: SqlExecutor, loanId: string): Promise<LoanPayment[]> {
  return executor.selectAll(
    `SELECT loan_id AS loanId, installment_number AS installmentNumber, paid_date AS paidDate,
       transaction_id AS transactionId
     FROM loan_payments WHERE loan_id = ? ORDER BY installment_number`,
    [loanId],
  );
}

export async function insertLoanPayment(
  executor: SqlExecutor,
  { loanId, installmentNumber, paidDate, transactionId }: LoanPayment,
): Promise<void> {
  await executor.run(
    `INSERT INTO loan_payments (loan_id, installment_number, paid_date, transaction_id)
     VALUES (?, ?, ?, ?)`,
    [loanId, installmentNumber, paidDate, transactionId],
  );
}

export async function deleteLoanPaymentsAfter(
  executor: SqlExecutor,
  loanId: string,
  installmentNumber: number,
): Promise<void> {
  await executor.run('DELETE FROM loan_payments WHERE loan_id = ? AND installment_number > ?', [
    loanId,
    installmentNumber,
  ]);
}
