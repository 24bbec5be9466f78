import { deleteAllData } from '../services/deleteAllDataService';
import { baseApi, createQueryFn, RECORD_TAGS } from './baseApi';

export const deleteAllDataApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    deleteAllData: build.mutation({
      queryFn: createQueryFn(deleteAllData),
      invalidatesTags: [...RECORD_TAGS, 'Backup'],
    }),
  }),
});

export const { useDeleteAllDataMutation } = deleteAllDataApi;
