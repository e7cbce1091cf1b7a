import { formatDate, formatFullDate } from '@takeout/domain/labels/date-labels';
import type { ListingSummary } from '@takeout/domain/listing/listing';
import { countCodePoints } from '@takeout/domain/text/text-schemas';
import { getJapanDate } from '@takeout/domain/time/japan-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useLocale } from '../../i18n/use-locale';
import { useNowSelector } from '../../state/now';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme/create-styles';
import { useTheme } from '../../ui/theme/theme-provider';
import { RADII, SPACING } from '../../ui/theme/tokens';
import { useIsNarrow } from '../../ui/use-is-narrow';

const NOTCH_SIZE = 28;
const MAX_LARGE_PERK_LENGTH = 24;

function Perforation(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.perforation}>
      <View style={styles.notch} />
      <View style={styles.dashes}>
        <Svg width="100%" height={2}>
          <Line
            x1="0"
            y1="1"
            x2="100%"
            y2="1"
            stroke={colors.divider}
            strokeWidth={2}
            strokeDasharray="6 5"
          />
        </Svg>
      </View>
      <View style={styles.notch} />
    </View>
  );
}

/** The mark and the date are in Japanese in every language, because staff read them. */
export function PassTicket({
  listing,
}: {
  listing: Pick<ListingSummary, 'name' | 'ecoPerk'>;
}): ReactNode {
  const { t } = useTranslation('eco-box-pass');
  const styles = useStyles();
  const locale = useLocale();
  const isNarrow = useIsNarrow();
  const today = useNowSelector(getJapanDate);
  const isPerkLarge = !isNarrow && countCodePoints(listing.ecoPerk ?? '') <= MAX_LARGE_PERK_LENGTH;
  return (
    <View testID="pass-ticket" style={styles.ticket}>
      <View style={[styles.part, isNarrow && styles.narrowPart]}>
        <View style={styles.mark}>
          <Icon name="nest_eco_leaf-fill" size={isNarrow ? 44 : 92} color="eco" />
        </View>
        <Text variant="title" color="eco" align="center" style={!isNarrow && styles.largeMark}>
          {t('mark', { lng: 'en' })}
        </Text>
        <Text variant="name" color="eco" align="center">
          {t('mark', { lng: 'ja' })}
        </Text>
      </View>
      <Perforation />
      <View style={[styles.part, isNarrow && styles.narrowPart]}>
        <Text variant="name" color="secondaryText" align="center">
          {listing.name}
        </Text>
        <Text variant={isPerkLarge ? 'title' : 'heading'} align="center" style={styles.perk}>
          {listing.ecoPerk}
        </Text>
        <Text variant="name" align="center">
          {formatFullDate(today, 'ja')}
        </Text>
        {locale !== 'ja' && (
          <Text variant="meta" color="secondaryText">
            {formatDate(today, locale)}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ticket: { borderRadius: 28, backgroundColor: colors.surface },
  part: { alignItems: 'center', padding: SPACING.xl },
  narrowPart: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.md },
  mark: {
    marginBottom: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.ecoTint,
  },
  largeMark: { fontSize: 40, lineHeight: 50 },
  perk: { marginTop: SPACING.sm, marginBottom: SPACING.lg },
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginHorizontal: -NOTCH_SIZE / 2,
    marginVertical: -SPACING.sm,
  },
  dashes: { flex: 1 },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.eco,
  },
}));
