import type { Month } from '../domain/dates';
import {
  deleteNetWorthItem,
  ensureMonthlySnapshot,
  loadNetWorthStatement,
  loadNetWorthSummary,
  saveNetWorthItem,
} from '../services/netWorthService';
import { baseApi, createQueryFn } from './baseApi';

const NET_WORTH_TAGS = ['NetWorth', 'Loan'] as const;

export const netWorthApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getNetWorthSummary: build.query({
      queryFn: createQueryFn(({ database }, month: Month) => loadNetWorthSummary(database, month)),
      providesTags: NET_WORTH_TAGS,
    }),
    getNetWorthStatement: build.query({
      queryFn: createQueryFn(({ database }, month: Month) =>
        loadNetWorthStatement(database, month),
      ),
      providesTags: NET_WORTH_TAGS,
    }),
    // Invalidates nothing: both queries compute the current month from the entries.
    ensureMonthlySnapshot: build.mutation({ queryFn: createQueryFn(ensureMonthlySnapshot) }),
    saveNetWorthItem: build.mutation({
      queryFn: createQueryFn(saveNetWorthItem),
      invalidatesTags: ['NetWorth'],
    }),
    deleteNetWorthItem: build.mutation({
      queryFn: createQueryFn(deleteNetWorthItem),
      invalidatesTags: ['NetWorth'],
    }),
  }),
});

export const {
  useGetNetWorthSummaryQuery,
  useGetNetWorthStatementQuery,
  useEnsureMonthlySnapshotMutation,
  useSaveNetWorthItemMutation,
  useDeleteNetWorthItemMutation,
} = netWorthApi;
