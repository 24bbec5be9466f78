import { countRecordUsage } from '../database/usageRepository';
import { createCategory, deleteCategory, updateCategory } from '../services/categoryService';
import {
  createPaymentMethod,
  deletePaymentMethod,
  renamePaymentMethod,
} from '../services/paymentMethodService';
import { baseApi, createQueryFn } from './baseApi';

const MOVED_RECORD_TAGS = ['Transaction', 'Subscription', 'RecurringRule', 'Loan'] as const;

export const categoryApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getUsageCounts: build.query({
      queryFn: createQueryFn(({ database }) => countRecordUsage(database)),
      providesTags: ['Transaction'],
    }),
    createCategory: build.mutation({
      queryFn: createQueryFn(createCategory),
      invalidatesTags: ['Category'],
    }),
    updateCategory: build.mutation({
      queryFn: createQueryFn(updateCategory),
      invalidatesTags: ['Category'],
    }),
    deleteCategory: build.mutation({
      queryFn: createQueryFn(deleteCategory),
      invalidatesTags: ['Category', 'Budget', ...MOVED_RECORD_TAGS],
    }),
    createPaymentMethod: build.mutation({
      queryFn: createQueryFn(createPaymentMethod),
      invalidatesTags: ['PaymentMethod'],
    }),
    renamePaymentMethod: build.mutation({
      queryFn: createQueryFn(renamePaymentMethod),
      invalidatesTags: ['PaymentMethod'],
    }),
    deletePaymentMethod: build.mutation({
      queryFn: createQueryFn(deletePaymentMethod),
      invalidatesTags: ['PaymentMethod', ...MOVED_RECORD_TAGS],
    }),
  }),
});

export const {
  useGetUsageCountsQuery,
  useCreateCategoryMutation,
  useUpdateCategoryMutation,
  useDeleteCategoryMutation,
  useCreatePaymentMethodMutation,
  useRenamePaymentMethodMutation,
  useDeletePaymentMethodMutation,
} = categoryApi;
