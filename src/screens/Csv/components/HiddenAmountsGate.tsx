import { useEffect, useState, type ReactNode } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { IconIllustration } from '../../../components/Illustration';
import { ScrollScreen } from '../../../components/Screen';
import { useTranslate } from '../../../i18n/useTranslate';
import { usePreference, useUpdatePreferences } from '../../../store/hooks';
import { useAppTheme } from '../../../theme/appTheme';

/**
 * The import's questions cannot be answered with masked amounts, so it asks before showing them,
 * and hides them again on unmount.
 */
export function HiddenAmountsGate({ children }: { children: ReactNode }) {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const areAmountsHidden = usePreference('areAmountsHidden');
  const updatePreferences = useUpdatePreferences();
  const [isRevealed, setIsRevealed] = useState(false);

  useEffect(() => {
    if (!isRevealed) return;
    updatePreferences({ areAmountsHidden: false });
    return () => updatePreferences({ areAmountsHidden: true });
  }, [isRevealed, updatePreferences]);

  if (!areAmountsHidden) return children;
  return (
    <ScrollScreen title={t('csv.import.title')} navigationButton="close">
      <EmptyState
        illustration={<IconIllustration icon="eye-off-outline" color={colors.accent} />}
        title={t('csv.hiddenAmounts.title')}
        message={t('csv.hiddenAmounts.message')}
        action={{ label: t('csv.hiddenAmounts.show'), onPress: () => setIsRevealed(true) }}
      />
    </ScrollScreen>
  );
}
