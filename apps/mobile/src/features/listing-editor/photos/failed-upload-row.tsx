import { ApiError, isApiError, type ApiErrorCode } from '@takeout/domain/api/api-error';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorMessages } from '../../../i18n/use-error-messages';
import { Button } from '../../../ui/button';
import { Text } from '../../../ui/text';
import { createStyles } from '../../../ui/theme/create-styles';
import { RADII, SPACING } from '../../../ui/theme/tokens';
import type { PhotoUpload } from './use-photo-uploads';

/** The same file would be refused again, so these offer no retry. */
const FILE_ERROR_CODES: ApiErrorCode[] = [
  'invalid_image',
  'image_too_many_pixels',
  'payload_too_large',
];

interface FailedUploadRowProps {
  upload: PhotoUpload;
  onRetry: () => void;
  onRemove: () => void;
}

export function FailedUploadRow({
  upload: { image, error },
  onRetry,
  onRemove,
}: FailedUploadRowProps): ReactNode {
  const { t } = useTranslation(['listing-editor', 'common']);
  const { getErrorMessage } = useErrorMessages();
  const styles = useStyles();
  const isFileRefused = error instanceof ApiError && FILE_ERROR_CODES.includes(error.code);
  return (
    <View style={styles.box}>
      <View accessible role="alert" style={styles.notice}>
        <Image source={{ uri: image.previewUri }} style={styles.thumbnail} />
        <View style={styles.message}>
          <Text variant="meta" color="error" isBold>
            {t('photos.uploadFailed')}
          </Text>
          <Text variant="meta" color="error">
            {isApiError(error, 'payload_too_large') ? t('photos.tooLarge') : getErrorMessage(error)}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button variant="text" size="small" label={t('common:remove')} onPress={onRemove} />
        {!isFileRefused && (
          <Button
            variant="text"
            size="small"
            icon="refresh"
            label={t('common:retry')}
            onPress={onRetry}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colors.errorTint,
  },
  notice: { flexDirection: 'row', gap: SPACING.md },
  thumbnail: { width: 48, height: 48, borderRadius: RADII.badge, backgroundColor: colors.divider },
  message: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm },
}));
