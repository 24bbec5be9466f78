import { useMemo } from 'react';

import { createLedger, LedgerContext, useLedger } from '../components/hooks/useLedger';
import { OverlayHost } from '../components/overlays/OverlayHost';
import type { ErrorDescriptor } from '../domain/appError';
import { RootNavigator } from '../navigation/RootNavigator';
import { RecoveryScreen } from '../screens/Recovery';
import { useAppSelector, useServiceContext } from '../store/hooks';
import { useGetLedgerMetadataQuery, useOpenDatabaseQuery } from '../store/ledgerApi';
import { useTodayRefresh } from './useTodayRefresh';

const CORRUPTION_ERROR: ErrorDescriptor = {
  messageKey: 'errors.databaseCorrupt',
  messageParameters: {},
};

/** Opens the database, then shows the app, or the recovery screen when the file is unusable. */
export function DatabaseGate() {
  const { languageTag } = useServiceContext().deviceInfo;
  const isDatabaseCorrupt = useAppSelector((state) => state.session.isDatabaseCorrupt);
  const openQuery = useOpenDatabaseQuery();
  const { currentData: metadata, error: metadataError } = useGetLedgerMetadataQuery(undefined, {
    skip: !openQuery.isSuccess,
  });
  const ledger = useMemo(
    () => metadata && createLedger(metadata, languageTag),
    [languageTag, metadata],
  );
  const defaultLedger = useLedger();
  useTodayRefresh();

  const error = isDatabaseCorrupt ? CORRUPTION_ERROR : (openQuery.error ?? metadataError);
  // One host serves both branches, so that the snackbar of a recovery outlives its screen.
  return (
    <LedgerContext value={ledger ?? defaultLedger}>
      <OverlayHost>
        {error ? <RecoveryScreen error={error} /> : ledger && <RootNavigator />}
      </OverlayHost>
    </LedgerContext>
  );
}
