import type { ScheduleStop } from '@takeout/domain/stops/schedule-stop';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';
import { StopDaysField } from './stop-days-field';
import { StopLocationFields } from './stop-location-fields';
import { StopTimeFields } from './stop-time-fields';
import type { StopEditor } from './use-stop-editor';

interface StopFieldsProps {
  editor: StopEditor;
  stops: ScheduleStop[];
  canAddDays?: boolean;
}

export function StopFields({ editor, stops, canAddDays = false }: StopFieldsProps): ReactNode {
  const { t } = useTranslation('truck-schedule');
  const { form, errorScroll } = editor;
  return (
    <>
      <View onLayout={errorScroll.trackField('time')} style={styles.section}>
        <StopTimeFields form={form} stops={stops} />
        {canAddDays && <StopDaysField form={form} stops={stops} />}
      </View>
      <View onLayout={errorScroll.trackField('location')} style={styles.section}>
        <Text variant="section" style={styles.heading}>
          {t('where')}
        </Text>
        <StopLocationFields form={form} stops={stops} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  heading: { marginTop: SPACING.sm },
});
