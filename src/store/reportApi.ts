import { loadReport, type ReportQuery } from '../services/reportService';
import { baseApi, createQueryFn } from './baseApi';

export const reportApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getReport: build.query({
      queryFn: createQueryFn(({ database }, query: ReportQuery) => loadReport(database, query)),
      providesTags: ['Transaction', 'Budget', 'Subscription'],
    }),
  }),
});

export const { useGetReportQuery } = reportApi;
