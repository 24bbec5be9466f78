import {
  addFundContribution,
  deleteEmergencyFund,
  deleteFundContribution,
  loadEmergencyFundDetail,
  loadEmergencyFundFormData,
  saveEmergencyFund,
} from '../services/emergencyFundService';
import { baseApi, createQueryFn } from './baseApi';

export const emergencyFundApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getEmergencyFundDetail: build.query({
      queryFn: createQueryFn(({ database }) => loadEmergencyFundDetail(database)),
      providesTags: ['EmergencyFund'],
    }),
    getEmergencyFundFormData: build.query({
      queryFn: createQueryFn(loadEmergencyFundFormData),
      // The form reads its initial values once, so it must not start from a cached result.
      keepUnusedDataFor: 0,
    }),
    saveEmergencyFund: build.mutation({
      queryFn: createQueryFn(saveEmergencyFund),
      invalidatesTags: ['EmergencyFund'],
    }),
    deleteEmergencyFund: build.mutation({
      queryFn: createQueryFn(deleteEmergencyFund),
      invalidatesTags: ['EmergencyFund'],
    }),
    addFundContribution: build.mutation({
      queryFn: createQueryFn(addFundContribution),
      invalidatesTags: ['EmergencyFund'],
    }),
    deleteFundContribution: build.mutation({
      queryFn: createQueryFn(deleteFundContribution),
      invalidatesTags: ['EmergencyFund'],
    }),
  }),
});

export const {
  useGetEmergencyFundDetailQuery,
  useGetEmergencyFundFormDataQuery,
  useSaveEmergencyFundMutation,
  useDeleteEmergencyFundMutation,
  useAddFundContributionMutation,
  useDeleteFundContributionMutation,
} = emergencyFundApi;
