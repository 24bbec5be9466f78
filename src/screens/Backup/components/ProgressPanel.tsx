import { ActivityIndicator, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useTranslate } from '../../../i18n/useTranslate';
import type { TransferProgress } from '../../../services/backup/driveService';
import { useAppTheme } from '../../../theme/appTheme';
import { formatFileSize } from '../formatFileSize';

export interface Progress {
  stage: 'preparing' | 'uploading' | 'storing' | 'done' | 'downloading' | 'checking' | 'restoring';
  transfer?: TransferProgress;
  cancel?: () => void;
}

export function ProgressPanel({ progress: { stage, transfer, cancel } }: { progress: Progress }) {
  const t = useTranslate();
  const { tw, colors } = useAppTheme();
  const title = t(`backup.progress.${stage}`);
  return (
    <View style={tw`gap-3`}>
      <View style={tw`flex-row items-center gap-3 min-h-11`}>
        {stage === 'done' ? (
          <Icon name="checkmark-circle" color="accent" />
        ) : (
          <ActivityIndicator aria-hidden color={colors.accent} />
        )}
        <View style={tw`flex-1`}>
          <Text weight="semibold" aria-live="polite">
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {transfer
              ? t('backup.progress.transferred', {
                  size: formatFileSize(transfer.byteCount),
                  totalSize: formatFileSize(transfer.totalByteCount),
                })
              : t('backup.progress.keepOpen')}
          </Text>
        </View>
        {cancel && (
          <Button
            variant="text"
            isCompact
            label={t('common.cancel')}
            onPress={cancel}
            style={tw`-mr-3 px-3`}
          />
        )}
      </View>
      {(transfer || cancel) && (
        <ProgressBar
          label={title}
          ratio={transfer ? transfer.byteCount / transfer.totalByteCount : 0}
        />
      )}
    </View>
  );
}
