import { loadLedgerMetadata } from '../services/ledgerService';
import { openDatabase } from '../database/openDatabase';
import { baseApi, createQueryFn } from './baseApi';

export const ledgerApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    openDatabase: build.query({
      queryFn: createQueryFn(({ database }) => openDatabase(database)),
    }),
    getLedgerMetadata: build.query({
      queryFn: createQueryFn(({ database }) => loadLedgerMetadata(database)),
      providesTags: ['Currency', 'Category', 'PaymentMethod'],
    }),
  }),
});

export const { useOpenDatabaseQuery, useGetLedgerMetadataQuery } = ledgerApi;
