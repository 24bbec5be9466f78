import {
  deleteLoan,
  loadLoanDetail,
  loadLoanPortfolio,
  recordLoanPayment,
  saveLoan,
  undoLoanPayment,
} from '../services/loanService';
import { baseApi, createQueryFn } from './baseApi';

export const loanApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getLoanPortfolio: build.query({
      queryFn: createQueryFn(({ database }) => loadLoanPortfolio(database)),
      providesTags: ['Loan'],
    }),
    getLoanDetail: build.query({
      queryFn: createQueryFn(({ database }, id: string) => loadLoanDetail(database, id)),
      providesTags: ['Loan'],
    }),
    saveLoan: build.mutation({
      queryFn: createQueryFn(saveLoan),
      invalidatesTags: ['Loan'],
    }),
    deleteLoan: build.mutation({
      queryFn: createQueryFn(deleteLoan),
      invalidatesTags: ['Loan', 'Transaction'],
    }),
    recordLoanPayment: build.mutation({
      queryFn: createQueryFn(recordLoanPayment),
      invalidatesTags: ['Loan', 'Transaction'],
    }),
    undoLoanPayment: build.mutation({
      queryFn: createQueryFn(undoLoanPayment),
      invalidatesTags: ['Loan', 'Transaction'],
    }),
  }),
});

export const {
  useGetLoanPortfolioQuery,
  useGetLoanDetailQuery,
  useSaveLoanMutation,
  useDeleteLoanMutation,
  useRecordLoanPaymentMutation,
  useUndoLoanPaymentMutation,
} = loanApi;
