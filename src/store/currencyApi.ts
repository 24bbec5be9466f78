import { changeCurrency, planCurrencyChange } from '../services/currencyService';
import { baseApi, createQueryFn, RECORD_TAGS } from './baseApi';

export const currencyApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // A mutation, because a plan must never be served from the cache.
    planCurrencyChange: build.mutation({
      queryFn: createQueryFn(({ database }, code: string) => planCurrencyChange(database, code)),
    }),
    changeCurrency: build.mutation({
      queryFn: createQueryFn(changeCurrency),
      invalidatesTags: RECORD_TAGS,
    }),
  }),
});

export const { usePlanCurrencyChangeMutation, useChangeCurrencyMutation } = currencyApi;
