import { findLinkedRecordName } from '../database/transactionLinkRepository';
import {
  updateTransactionAssignments,
  type TransactionAssignment,
} from '../database/transactionRepository';
import type { TransactionFilter } from '../domain/transaction';
import type { WindowBounds } from '../domain/transactionWindow';
import { editTransactions } from '../services/transactionBulkEditService';
import { loadTransactionWindow, searchTransactions } from '../services/transactionSearchService';
import { baseApi, createQueryFn } from './baseApi';

interface WindowQuery {
  filter: TransactionFilter;
  bounds: WindowBounds;
}

// A search also matches category names, and deleting a linked record changes a filter's result.
const LIST_TAGS = ['Transaction', 'Category', 'Subscription', 'Loan', 'RecurringRule'] as const;

export const transactionListApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    searchTransactions: build.query({
      queryFn: createQueryFn(({ database }, filter: TransactionFilter) =>
        searchTransactions(database, filter),
      ),
      providesTags: LIST_TAGS,
    }),
    getTransactionWindow: build.query({
      queryFn: createQueryFn(({ database }, { filter, bounds }: WindowQuery) =>
        loadTransactionWindow(database, filter, bounds),
      ),
      providesTags: LIST_TAGS,
      // Scrolling requests a new window for each page; only the current one stays in memory.
      keepUnusedDataFor: 0,
    }),
    getLinkedRecordName: build.query({
      queryFn: createQueryFn(({ database }, id: string) => findLinkedRecordName(database, id)),
      providesTags: ['Subscription', 'Loan', 'RecurringRule'],
    }),
    editTransactions: build.mutation({
      queryFn: createQueryFn(editTransactions),
      invalidatesTags: ['Transaction'],
    }),
    restoreAssignments: build.mutation({
      queryFn: createQueryFn(({ database }, assignments: TransactionAssignment[]) =>
        updateTransactionAssignments(database, assignments),
      ),
      invalidatesTags: ['Transaction'],
    }),
  }),
});

export const {
  useSearchTransactionsQuery,
  useGetTransactionWindowQuery,
  useLazyGetTransactionWindowQuery,
  useGetLinkedRecordNameQuery,
  useEditTransactionsMutation,
  useRestoreAssignmentsMutation,
} = transactionListApi;
