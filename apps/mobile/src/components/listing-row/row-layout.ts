import { SPACING } from '../../ui/theme/tokens';
import { useIsNarrow } from '../../ui/use-is-narrow';

export const ESTIMATED_ROW_HEIGHT = 118;

export const ROW_STYLE = {
  flexDirection: 'row',
  gap: SPACING.md,
  paddingHorizontal: SPACING.lg,
  paddingVertical: SPACING.md,
} as const;

export function useThumbnailSize(): number {
  return useIsNarrow() ? 64 : 92;
}
