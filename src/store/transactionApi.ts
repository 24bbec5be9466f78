import { findTransaction } from '../database/transactionRepository';
import {
  createTransactions,
  deleteTransactions,
  restoreTransactions,
  updateTransaction,
} from '../services/transactionService';
import { baseApi, createQueryFn } from './baseApi';

export const transactionApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getTransaction: build.query({
      queryFn: createQueryFn(({ database }, id: string) => findTransaction(database, id)),
      providesTags: ['Transaction'],
    }),
    createTransactions: build.mutation({
      queryFn: createQueryFn(createTransactions),
      invalidatesTags: ['Transaction'],
    }),
    updateTransaction: build.mutation({
      queryFn: createQueryFn(updateTransaction),
      invalidatesTags: ['Transaction'],
    }),
    deleteTransactions: build.mutation({
      queryFn: createQueryFn(deleteTransactions),
      invalidatesTags: ['Transaction'],
    }),
    restoreTransactions: build.mutation({
      queryFn: createQueryFn(restoreTransactions),
      invalidatesTags: ['Transaction'],
    }),
  }),
});

export const {
  useGetTransactionQuery,
  useCreateTransactionsMutation,
  useUpdateTransactionMutation,
  useDeleteTransactionsMutation,
  useRestoreTransactionsMutation,
} = transactionApi;
