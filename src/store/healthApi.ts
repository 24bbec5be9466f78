import { loadHealthReport, type HealthQuery } from '../services/healthService';
import { baseApi, createQueryFn } from './baseApi';

export const healthApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getHealthReport: build.query({
      queryFn: createQueryFn(({ database }, query: HealthQuery) =>
        loadHealthReport(database, query),
      ),
      providesTags: ['Transaction', 'Loan', 'Subscription', 'EmergencyFund'],
    }),
  }),
});

export const { useGetHealthReportQuery } = healthApi;
