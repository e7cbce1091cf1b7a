import { isApiError } from '@takeout/domain/api/api-error';
import type { ListingDetail } from '@takeout/domain/listing/listing';
import { getJapanClosingTime } from '@takeout/domain/time/japan-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SaveButton } from '../../components/operator/save-button';
import { useServices } from '../../services/services-context';
import { useNow } from '../../state/now';
import { useListingMutation } from '../../state/operator/use-listing-mutation';
import { Banner } from '../../ui/banner';
import { ButtonRow } from '../../ui/button-row';
import { SPACING } from '../../ui/theme/tokens';
import {
  getCorrections,
  sendCorrection,
  type Correction,
  type CorrectionChange,
} from './corrections';

const KINDS_BY_TYPE = { shop: ['soldOut', 'closure'], truck: ['soldOut', 'cancellation'] } as const;
const ICONS = {
  soldOut: 'do_not_disturb_on',
  closure: 'event_busy',
  cancellation: 'event_busy',
} as const;

/** The buttons keep their positions, and each applied correction appears below them with "Undo". */
export function CorrectionControls({ listing }: { listing: ListingDetail }): ReactNode {
  const { t } = useTranslation(['operator-dashboard', 'common']);
  const { haptics } = useServices();
  const { available, applied } = getCorrections(listing, useNow());
  const { mutate, isPending, variables, error } = useListingMutation(
    (apiClient, change: CorrectionChange) => sendCorrection(apiClient, listing.id, change),
  );

  function changeCorrection(correction: Correction, isApplied: boolean): void {
    mutate(
      { correction, isApplied },
      { onSettled: (_listing, failure) => haptics.play(failure ? 'error' : 'success') },
    );
  }

  function describeCorrection(correction: Correction): string {
    if (correction.kind === 'closure') return t('applied.closure');
    return correction.kind === 'soldOut'
      ? t('applied.soldOut', { time: getJapanClosingTime(correction.endsAt) })
      : t('applied.cancellation', {
          placeName: correction.stop.placeName,
          start: correction.stop.start,
        });
  }

  return (
    <>
      <ButtonRow>
        {KINDS_BY_TYPE[listing.type].map((kind) => {
          const correction = available.find((candidate) => candidate.kind === kind);
          const isBusy = isPending && variables.isApplied && variables.correction.kind === kind;
          return (
            <SaveButton
              key={kind}
              variant="secondary"
              icon={ICONS[kind]}
              label={t(`apply.${kind}`)}
              isBusy={isBusy}
              style={styles.button}
              isDisabled={!correction || (isPending && !isBusy)}
              onPress={() => correction && changeCorrection(correction, true)}
            />
          );
        })}
      </ButtonRow>
      {applied.map((correction, index) => (
        <Banner
          key={index}
          icon={ICONS[correction.kind]}
          message={describeCorrection(correction)}
          action={{
            label: t('common:undo'),
            isBusy: isPending && !variables.isApplied,
            onPress: () => changeCorrection(correction, false),
          }}
        />
      ))}
      {error && (
        <Banner
          tone="error"
          message={t(isApiError(error, 'stop_overlap') ? 'restoreOverlaps' : 'notConfirmed')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACING.sm } });
