import { deleteGoal, listGoals } from '../database/goalRepository';
import {
  addGoalContribution,
  deleteGoalContribution,
  loadGoalDetail,
  saveGoal,
} from '../services/goalService';
import { baseApi, createQueryFn } from './baseApi';

export const goalApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listGoals: build.query({
      queryFn: createQueryFn(({ database }) => listGoals(database)),
      providesTags: ['Goal'],
    }),
    getGoalDetail: build.query({
      queryFn: createQueryFn(({ database }, id: string) => loadGoalDetail(database, id)),
      providesTags: ['Goal'],
    }),
    saveGoal: build.mutation({ queryFn: createQueryFn(saveGoal), invalidatesTags: ['Goal'] }),
    deleteGoal: build.mutation({
      queryFn: createQueryFn(({ database }, id: string) => deleteGoal(database, id)),
      invalidatesTags: ['Goal'],
    }),
    addGoalContribution: build.mutation({
      queryFn: createQueryFn(addGoalContribution),
      invalidatesTags: ['Goal'],
    }),
    deleteGoalContribution: build.mutation({
      queryFn: createQueryFn(deleteGoalContribution),
      invalidatesTags: ['Goal'],
    }),
  }),
});

export const {
  useListGoalsQuery,
  useGetGoalDetailQuery,
  useSaveGoalMutation,
  useDeleteGoalMutation,
  useAddGoalContributionMutation,
  useDeleteGoalContributionMutation,
} = goalApi;
