import {
  createTransactions,
  deleteTransactions,
  restoreTransactions,
  updateTransaction,
} from '../services/transactionService';
import { baseApi, createQueryFn } from './baseApi';

const transactionApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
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
  useCreateTransactionsMutation,
  useUpdateTransactionMutation,
  useDeleteTransactionsMutation,
  useRestoreTransactionsMutation,
} = transactionApi;
