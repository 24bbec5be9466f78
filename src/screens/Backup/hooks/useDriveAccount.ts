import { skipToken } from '@reduxjs/toolkit/query';

import { isUnauthorizedError } from '../../../api/apiErrors';
import { useIsScreenFocused } from '../../../components/hooks/useIsScreenFocused';
import { useGetAccountEmailQuery, useListDriveBackupsQuery } from '../../../store/backupApi';
import { useIsOnline } from './useIsOnline';

const LIST_MAX_AGE_SECONDS = 30;

export function useDriveAccount() {
  const isFocused = useIsScreenFocused();
  const isOnline = useIsOnline();
  const emailQuery = useGetAccountEmailQuery(undefined, { skip: !isFocused });
  const storedEmail = emailQuery.data ?? null;
  const listQuery = useListDriveBackupsQuery(
    isFocused && isOnline && storedEmail !== null ? storedEmail : skipToken,
    { refetchOnMountOrArgChange: LIST_MAX_AGE_SECONDS },
  );
  const listError = listQuery.isError ? listQuery.error : undefined;
  // The service has deleted the session, but `emailQuery` still holds its address.
  const isSessionRejected = isUnauthorizedError(listError);

  return {
    isOnline,
    isLoading: emailQuery.isLoading,
    email: isSessionRejected ? null : storedEmail,
    sessionError: isSessionRejected ? listError : undefined,
    backups: listQuery.currentData,
    listError,
    reloadBackups: listQuery.refetch,
  };
}
