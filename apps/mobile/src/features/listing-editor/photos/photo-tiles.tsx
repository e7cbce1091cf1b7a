import { MAX_PHOTO_COUNT, type Photo } from '@takeout/domain/listing/photo';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type ViewStyle } from 'react-native';
import { ListingPhoto } from '../../../components/listing-photo';
import { Badge } from '../../../ui/badge';
import { Icon } from '../../../ui/icon';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import { createStyles } from '../../../ui/theme/create-styles';
import { useTheme } from '../../../ui/theme/theme-provider';
import { RADII, SPACING } from '../../../ui/theme/tokens';
import { useIsNarrow } from '../../../ui/use-is-narrow';
import type { PhotoUpload } from './use-photo-uploads';

function useCellStyle(): ViewStyle {
  return { width: useIsNarrow() ? '33.3%' : '25%', aspectRatio: 1, padding: SPACING.xs };
}

interface SavedPhotoTileProps {
  photo: Photo;
  index: number;
  onPress: () => void;
}

export function SavedPhotoTile({ photo, index, onPress }: SavedPhotoTileProps): ReactNode {
  const { t } = useTranslation('listing-editor');
  const styles = useStyles();
  const label =
    index === 0 ? t('photos.coverPhoto') : t('photos.numbered', { position: index + 1 });
  return (
    <Pressable aria-label={label} onPress={onPress} style={useCellStyle()}>
      <View style={[styles.tile, styles.saved]}>
        <ListingPhoto
          path={photo.thumbnailUrl}
          blurhash={photo.blurhash}
          style={StyleSheet.absoluteFill}
        />
        {index === 0 && <Badge label={t('photos.cover')} tone="strong" />}
      </View>
    </Pressable>
  );
}

export function UploadTile({ upload }: { upload: PhotoUpload }): ReactNode {
  const { t } = useTranslation('listing-editor');
  const { colors } = useTheme();
  const styles = useStyles();
  const { status, image } = upload;
  return (
    <View
      accessible
      role={status === 'failed' ? 'img' : 'progressbar'}
      aria-label={t(`photos.status.${status}`)}
      style={useCellStyle()}
    >
      <View style={styles.tile}>
        <Image source={{ uri: image.previewUri }} style={StyleSheet.absoluteFill} />
        <View style={[StyleSheet.absoluteFill, styles.scrim]} />
        {status === 'uploading' ? (
          <ActivityIndicator size="large" color={colors.onScrim} />
        ) : (
          <Icon name={status === 'failed' ? 'error-fill' : 'schedule'} size={32} color="onScrim" />
        )}
      </View>
    </View>
  );
}

interface AddPhotoTileProps {
  photoCount: number;
  onPress: () => void;
}

/** Fills the row while it is the only tile. */
export function AddPhotoTile({ photoCount, onPress }: AddPhotoTileProps): ReactNode {
  const { t } = useTranslation('listing-editor');
  const styles = useStyles();
  const cellStyle = useCellStyle();
  const isOnlyTile = photoCount === 0;
  return (
    <Pressable
      aria-label={t('photos.add')}
      onPress={onPress}
      style={isOnlyTile ? styles.fullRow : cellStyle}
    >
      <View style={[styles.tile, styles.empty, isOnlyTile && styles.padded]}>
        <Icon name="add_a_photo" color={isOnlyTile ? 'accent' : 'secondaryText'} />
        {isOnlyTile && (
          <Text color="accent" isBold align="center">
            {t('photos.add')}
          </Text>
        )}
        <Text variant="caption" color="secondaryText" align="center">
          {t(isOnlyTile ? 'photos.hint' : 'photos.count', { photoCount, limit: MAX_PHOTO_COUNT })}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fullRow: { width: '100%', padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    overflow: 'hidden',
  },
  saved: {
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    padding: SPACING.xs,
    backgroundColor: colors.fill,
  },
  scrim: { backgroundColor: colors.scrim },
  empty: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.secondaryText },
  padded: { padding: SPACING.md },
}));
