import type { DueQuery } from '../domain/due';
import { listDues } from '../services/dueService';
import { baseApi, createQueryFn } from './baseApi';

export const DUE_TAGS = ['Subscription', 'Loan', 'RecurringRule'] as const;

export const dueApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listDues: build.query({
      queryFn: createQueryFn(({ database }, query: DueQuery) => listDues(database, query)),
      providesTags: DUE_TAGS,
    }),
  }),
});

export const { useListDuesQuery } = dueApi;
