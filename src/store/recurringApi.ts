import {
  deleteRecurringRule,
  findRecurringRule,
  listRecurringRules,
} from '../database/recurringRuleRepository';
import {
  processRecurringRules,
  saveRecurringRule,
  setRecurringRuleActive,
} from '../services/recurringService';
import { baseApi, createQueryFn } from './baseApi';

const RUN_TAGS = ['RecurringRule', 'Transaction'] as const;

export const recurringApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listRecurringRules: build.query({
      queryFn: createQueryFn(({ database }) => listRecurringRules(database)),
      providesTags: ['RecurringRule'],
    }),
    getRecurringRule: build.query({
      queryFn: createQueryFn(({ database }, id: string) => findRecurringRule(database, id)),
      providesTags: ['RecurringRule'],
    }),
    saveRecurringRule: build.mutation({
      queryFn: createQueryFn(saveRecurringRule),
      invalidatesTags: RUN_TAGS,
    }),
    setRecurringRuleActive: build.mutation({
      queryFn: createQueryFn(setRecurringRuleActive),
      invalidatesTags: RUN_TAGS,
    }),
    deleteRecurringRule: build.mutation({
      queryFn: createQueryFn(({ database }, id: string) => deleteRecurringRule(database, id)),
      invalidatesTags: RUN_TAGS,
    }),
    processRecurringRules: build.mutation({
      queryFn: createQueryFn(processRecurringRules),
      // Most runs add nothing, and must not reload every screen.
      invalidatesTags: (result) => (result?.runs.length ? RUN_TAGS : []),
    }),
  }),
});

export const {
  useListRecurringRulesQuery,
  useGetRecurringRuleQuery,
  useSaveRecurringRuleMutation,
  useSetRecurringRuleActiveMutation,
  useDeleteRecurringRuleMutation,
} = recurringApi;

/** Every caller shares the latest result, so that a screen can show a background run's failures. */
export function useProcessRecurringRulesMutation() {
  return recurringApi.useProcessRecurringRulesMutation({ fixedCacheKey: 'recurringProcessing' });
}
