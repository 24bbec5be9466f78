import { deleteBudget } from '../database/budgetRepository';
import type { LocalDate, Month } from '../domain/dates';
import {
  loadBudgetMonth,
  loadBudgetProgress,
  loadSafeToSpend,
} from '../services/budgetProgressService';
import { copyPreviousBudget, loadBudgetFormData, saveBudget } from '../services/budgetService';
import { baseApi, createQueryFn } from './baseApi';
import { DUE_TAGS } from './dueApi';

const BUDGET_PROGRESS_TAGS = ['Budget', 'Transaction'] as const;

export const budgetApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getBudgetMonth: build.query({
      queryFn: createQueryFn(({ database }, month: Month) => loadBudgetMonth(database, month)),
      providesTags: BUDGET_PROGRESS_TAGS,
    }),
    getBudgetProgress: build.query({
      queryFn: createQueryFn(({ database }, month: Month) => loadBudgetProgress(database, month)),
      providesTags: BUDGET_PROGRESS_TAGS,
    }),
    getSafeToSpend: build.query({
      queryFn: createQueryFn(({ database }, today: LocalDate) => loadSafeToSpend(database, today)),
      providesTags: [...BUDGET_PROGRESS_TAGS, ...DUE_TAGS],
    }),
    getBudgetFormData: build.query({
      queryFn: createQueryFn(loadBudgetFormData),
      // Neither cached nor refetched: the form's rows must keep the order in which they opened.
      keepUnusedDataFor: 0,
    }),
    saveBudget: build.mutation({ queryFn: createQueryFn(saveBudget), invalidatesTags: ['Budget'] }),
    copyPreviousBudget: build.mutation({
      queryFn: createQueryFn(copyPreviousBudget),
      invalidatesTags: ['Budget'],
    }),
    deleteBudget: build.mutation({
      queryFn: createQueryFn(({ database }, month: Month) => deleteBudget(database, month)),
      invalidatesTags: ['Budget'],
    }),
  }),
});

export const {
  useGetBudgetMonthQuery,
  useGetBudgetProgressQuery,
  useGetSafeToSpendQuery,
  useGetBudgetFormDataQuery,
  useSaveBudgetMutation,
  useCopyPreviousBudgetMutation,
  useDeleteBudgetMutation,
} = budgetApi;
