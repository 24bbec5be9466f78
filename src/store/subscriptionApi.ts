import { deleteSubscription, listSubscriptions } from '../database/subscriptionRepository';
import { listNextDues } from '../services/nextDueService';
import {
  loadSubscriptionDetail,
  markSubscriptionPaid,
  saveSubscription,
  setSubscriptionActive,
  undoSubscriptionPayment,
} from '../services/subscriptionService';
import { baseApi, createQueryFn } from './baseApi';

export const subscriptionApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listSubscriptions: build.query({
      queryFn: createQueryFn(({ database }) => listSubscriptions(database)),
      providesTags: ['Subscription'],
    }),
    getSubscriptionDetail: build.query({
      queryFn: createQueryFn(({ database }, id: string) => loadSubscriptionDetail(database, id)),
      providesTags: ['Subscription', 'Transaction'],
    }),
    listNextDues: build.query({
      queryFn: createQueryFn(({ database }) => listNextDues(database)),
      providesTags: ['Subscription', 'Loan'],
    }),
    saveSubscription: build.mutation({
      queryFn: createQueryFn(saveSubscription),
      invalidatesTags: ['Subscription'],
    }),
    setSubscriptionActive: build.mutation({
      queryFn: createQueryFn(setSubscriptionActive),
      invalidatesTags: ['Subscription'],
    }),
    deleteSubscription: build.mutation({
      queryFn: createQueryFn(({ database }, id: string) => deleteSubscription(database, id)),
      invalidatesTags: ['Subscription', 'Transaction'],
    }),
    markSubscriptionPaid: build.mutation({
      queryFn: createQueryFn(markSubscriptionPaid),
      invalidatesTags: ['Subscription', 'Transaction'],
    }),
    undoSubscriptionPayment: build.mutation({
      queryFn: createQueryFn(undoSubscriptionPayment),
      invalidatesTags: ['Subscription', 'Transaction'],
    }),
  }),
});

export const {
  useListSubscriptionsQuery,
  useGetSubscriptionDetailQuery,
  useListNextDuesQuery,
  useSaveSubscriptionMutation,
  useSetSubscriptionActiveMutation,
  useDeleteSubscriptionMutation,
  useMarkSubscriptionPaidMutation,
  useUndoSubscriptionPaymentMutation,
} = subscriptionApi;
