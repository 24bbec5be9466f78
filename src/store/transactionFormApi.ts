import { listNoteSuggestions, type NoteSearch } from '../database/suggestionRepository';
import {
  loadTransactionFormData,
  type TransactionFormRequest,
} from '../services/transactionFormService';
import { baseApi, createQueryFn } from './baseApi';

export const transactionFormApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // One snapshot per `routeKey`, without tags, so that an open form never reorders or reloads.
    getTransactionFormData: build.query({
      queryFn: createQueryFn(
        ({ database }, request: TransactionFormRequest & { routeKey: string }) =>
          loadTransactionFormData(database, request),
      ),
      keepUnusedDataFor: 0,
    }),
    listNoteSuggestions: build.query({
      queryFn: createQueryFn(({ database }, search: NoteSearch) =>
        listNoteSuggestions(database, search),
      ),
      providesTags: ['Transaction'],
      keepUnusedDataFor: 0,
    }),
    // Reads nothing: its `requestId` changes after every write to transactions.
    watchTransactionWrites: build.query({
      queryFn: createQueryFn(async () => null),
      providesTags: ['Transaction'],
    }),
  }),
});

export const {
  useGetTransactionFormDataQuery,
  useListNoteSuggestionsQuery,
  useWatchTransactionWritesQuery,
} = transactionFormApi;
