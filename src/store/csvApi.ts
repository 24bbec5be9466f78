import { importCsvRows, undoCsvImport } from '../services/csvImportService';
import { baseApi, createQueryFn } from './baseApi';

const IMPORT_TAGS = ['Transaction', 'Category', 'PaymentMethod'] as const;

export const csvApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    importCsvRows: build.mutation({
      queryFn: createQueryFn(importCsvRows),
      invalidatesTags: IMPORT_TAGS,
    }),
    undoCsvImport: build.mutation({
      queryFn: createQueryFn(undoCsvImport),
      invalidatesTags: IMPORT_TAGS,
    }),
  }),
});

export const { useImportCsvRowsMutation, useUndoCsvImportMutation } = csvApi;
