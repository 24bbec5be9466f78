import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';

import type { ErrorDescriptor } from '../domain/appError';
import { reportFailure } from '../services/reportFailure';
import type { ServiceContext } from '../services/serviceContext';

export const RECORD_TAGS = [
  'Currency',
  'Category',
  'PaymentMethod',
  'Transaction',
  'Budget',
  'Subscription',
  'RecurringRule',
  'Loan',
  'EmergencyFund',
  'Goal',
  'NetWorth',
] as const;

/** Features add their endpoints with `injectEndpoints`. */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery<ErrorDescriptor>(),
  tagTypes: [...RECORD_TAGS, 'Backup', 'NotificationPermission'],
  endpoints: () => ({}),
});

type QueryData<Result> = Result extends void ? null : Result;

type QueryResult<Result> = { data: QueryData<Result> } | { error: ErrorDescriptor };

/** Adapts a service or repository call to an endpoint's `queryFn`. */
export function createQueryFn<Result, Argument = void>(
  operation: (context: ServiceContext, argument: Argument) => Promise<Result>,
): NoInfer<(argument: Argument, api: BaseQueryApi) => Promise<QueryResult<Result>>> {
  return async (argument, { extra }) => {
    const context = extra as ServiceContext;
    try {
      // RTK Query rejects undefined data.
      return { data: ((await operation(context, argument)) ?? null) as QueryData<Result> };
    } catch (error) {
      return { error: reportFailure(context.crashReporter, error) };
    }
  };
}
