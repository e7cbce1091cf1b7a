import { MAX_ECO_PERK_LENGTH } from '@takeout/domain/listing/listing-input';
import type { ReactNode } from 'react';
import { useController, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Card } from '../../../ui/card';
import { SwitchRow } from '../../../ui/switch-row';
import { SPACING } from '../../../ui/theme/tokens';
import { EditorTextField } from '../editor-text-field';
import type { EcoBoxValues } from './use-overview-form';

interface EcoBoxCardProps extends Pick<ViewProps, 'onLayout'> {
  control: Control<EcoBoxValues, unknown, EcoBoxValues>;
}

export function EcoBoxCard({ control, onLayout }: EcoBoxCardProps): ReactNode {
  const { t } = useTranslation('listing-editor');
  const { field: ecoBox } = useController({ control, name: 'ecoBox', rules: { deps: 'ecoPerk' } });
  const perkError = useFormState({ control }).errors.ecoPerk;
  return (
    <Card isPadded={false} onLayout={onLayout}>
      <SwitchRow
        tone="eco"
        icon="nest_eco_leaf-fill"
        label={t('ecoBox.accept')}
        description={ecoBox.value ? undefined : t('ecoBox.description')}
        value={ecoBox.value}
        onValueChange={ecoBox.onChange}
      />
      {(ecoBox.value || perkError) && (
        <View style={styles.perk}>
          <EditorTextField
            control={control}
            name="ecoPerk"
            label={t('ecoBox.perk')}
            placeholder={t('ecoBox.perkPlaceholder')}
            maxLength={MAX_ECO_PERK_LENGTH}
            error={perkError?.message === 'required' ? t('ecoBox.perkRequired') : undefined}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ perk: { paddingBottom: SPACING.lg } });
