import type { FieldErrorCode } from '@takeout/domain/api/field-errors';
import type { HoursInterval } from '@takeout/domain/hours/weekly-hours';
import { formatIntervals } from '@takeout/domain/labels/hours-labels';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateTimeField } from '../../../components/operator/date-time-field';
import { useErrorMessages } from '../../../i18n/use-error-messages';
import { useLocale } from '../../../i18n/use-locale';
import { FieldError } from '../../../ui/field-error';
import { IconButton } from '../../../ui/icon-button';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme/tokens';

interface IntervalRowProps {
  interval: HoursInterval;
  error: FieldErrorCode | undefined;
  onChange: (interval: HoursInterval) => void;
  onRemove: () => void;
}

export function IntervalRow({ interval, error, onChange, onRemove }: IntervalRowProps): ReactNode {
  const { t } = useTranslation('listing-sections');
  const locale = useLocale();
  const { getFieldMessage } = useErrorMessages();
  return (
    <View style={styles.interval}>
      <View style={styles.row}>
        <View style={styles.times}>
          <DateTimeField
            mode="time"
            label={t('hours.open')}
            value={interval.open}
            isInvalid={error !== undefined}
            onChange={(open) => onChange({ ...interval, open })}
          />
          <DateTimeField
            mode="time"
            label={t('hours.close')}
            value={interval.close}
            isEndTime
            isInvalid={error !== undefined}
            onChange={(close) => onChange({ ...interval, close })}
          />
        </View>
        <IconButton
          icon="delete"
          color="secondaryText"
          label={t('removeNamed', { name: formatIntervals([interval], locale) })}
          onPress={onRemove}
        />
      </View>
      {interval.close < interval.open && (
        <Text variant="meta" color="secondaryText">
          {t('hours.closesNextDay', { time: interval.close })}
        </Text>
      )}
      <FieldError message={getFieldMessage(error)} />
    </View>
  );
}

const styles = StyleSheet.create({
  interval: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'flex-end', marginRight: -SPACING.md },
  times: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
