import { findEntryPeriod } from '../database/backupRepository';
import { listDriveBackups } from '../services/backup/driveService';
import { findAccountEmail } from '../services/backup/sessionService';
import { baseApi, createQueryFn } from './baseApi';

const backupApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getAccountEmail: build.query({
      queryFn: createQueryFn((context) => findAccountEmail(context)),
      providesTags: ['Backup'],
    }),
    listDriveBackups: build.query({
      // The argument is only a cache key, so that one account never shows another's list.
      queryFn: createQueryFn((context, _email: string) => listDriveBackups(context)),
      providesTags: ['Backup'],
    }),
    getEntryPeriod: build.query({
      queryFn: createQueryFn(({ database }) => findEntryPeriod(database)),
      providesTags: ['Transaction'],
    }),
  }),
});

export const { useGetAccountEmailQuery, useListDriveBackupsQuery, useGetEntryPeriodQuery } =
  backupApi;
