import type { LocalDate, Month } from '../domain/dates';
import { loadCalendarDay, loadCalendarMonth } from '../services/calendarService';
import { baseApi, createQueryFn } from './baseApi';
import { DUE_TAGS } from './dueApi';

export const calendarApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getCalendarMonth: build.query({
      queryFn: createQueryFn(({ database }, month: Month) => loadCalendarMonth(database, month)),
      providesTags: ['Transaction', ...DUE_TAGS],
    }),
    getCalendarDay: build.query({
      queryFn: createQueryFn(({ database }, date: LocalDate) => loadCalendarDay(database, date)),
      providesTags: ['Transaction'],
    }),
  }),
});

export const { useGetCalendarMonthQuery, useGetCalendarDayQuery } = calendarApi;
