import { listPermittedReminders } from '../services/reminderService';
import { baseApi, createQueryFn } from './baseApi';

export const reminderApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getNotificationPermission: build.query({
      queryFn: createQueryFn(({ notificationScheduler }) => notificationScheduler.getPermission()),
      providesTags: ['NotificationPermission'],
    }),
    requestNotificationPermission: build.mutation({
      queryFn: createQueryFn(({ notificationScheduler }) =>
        notificationScheduler.requestPermission(),
      ),
      invalidatesTags: ['NotificationPermission'],
    }),
    listReminders: build.query({
      queryFn: createQueryFn(listPermittedReminders),
      providesTags: ['Subscription', 'Loan', 'NotificationPermission'],
    }),
  }),
});

export const {
  useGetNotificationPermissionQuery,
  useRequestNotificationPermissionMutation,
  useListRemindersQuery,
} = reminderApi;
