import { loadAnalytics, type AnalyticsQuery } from '../services/analyticsService';
import { baseApi, createQueryFn } from './baseApi';

export const analyticsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getAnalytics: build.query({
      queryFn: createQueryFn(({ database }, query: AnalyticsQuery) =>
        loadAnalytics(database, query),
      ),
      providesTags: ['Transaction'],
    }),
  }),
});

export const { useGetAnalyticsQuery } = analyticsApi;
