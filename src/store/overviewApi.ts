import { getBalance } from '../database/totalsRepository';
import type { LocalDate } from '../domain/dates';
import { loadOverview } from '../services/overviewService';
import { baseApi, createQueryFn } from './baseApi';

export const overviewApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getBalance: build.query({
      queryFn: createQueryFn(({ database }) => getBalance(database)),
      providesTags: ['Transaction'],
    }),
    getOverview: build.query({
      queryFn: createQueryFn(({ database }, today: LocalDate) => loadOverview(database, today)),
      providesTags: ['Transaction'],
    }),
  }),
});

export const { useGetBalanceQuery, useGetOverviewQuery } = overviewApi;
