import { useNavigation } from '@react-navigation/native';
import { formatDate } from '@takeout/domain/labels/date-labels';
import { hasStopEnded, type ScheduleStop } from '@takeout/domain/stops/schedule-stop';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '../../components/operator/editor-screen';
import { SaveButton } from '../../components/operator/save-button';
import { useLocale } from '../../i18n/use-locale';
import { useServices } from '../../services/services-context';
import { useIsOffline } from '../../state/connectivity';
import { useNowSelector } from '../../state/now';
import { useListingMutation } from '../../state/operator/use-listing-mutation';
import { Banner } from '../../ui/banner';
import { ButtonRow } from '../../ui/button-row';
import { IconButton } from '../../ui/icon-button';
import { StopFields } from './stop-fields';
import { toStopFormValues } from './stop-form-values';
import { useRefreshPastStops } from './use-schedule-stops';
import { useStopEditor } from './use-stop-editor';

interface ExistingStopEditorProps {
  stop: ScheduleStop;
  stops: ScheduleStop[];
}

export function ExistingStopEditor({ stop, stops }: ExistingStopEditorProps): ReactNode {
  const { t } = useTranslation(['truck-schedule', 'common']);
  const navigation = useNavigation();
  const locale = useLocale();
  const { alerts, toast } = useServices();
  const isOffline = useIsOffline();
  const hasEnded = useNowSelector((now) => hasStopEnded(stop, now));
  const refreshPastStops = useRefreshPastStops();
  const deletion = useListingMutation((apiClient) => apiClient.deleteStop(stop.listingId, stop.id));
  const editor = useStopEditor({
    draftKey: `${stop.listingId}.stop.${stop.id}`,
    defaultValues: toStopFormValues(stop),
    stops,
    onSaved: (action) => closeEditor(t(`result.${action === 'saveAndAddNext' ? 'save' : action}`)),
  });
  const toggleAction = stop.isCancelled ? 'restore' : 'cancel';

  function closeEditor(message: string): void {
    toast.show(message, 'success');
    editor.clearDraft();
    if (navigation.isFocused()) navigation.goBack();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await alerts.confirm({
      title: t('confirmDelete.title'),
      message: t('confirmDelete.message', {
        placeName: stop.placeName,
        date: formatDate(stop.date, locale),
      }),
      confirmLabel: t('common:delete'),
      cancelLabel: t('confirmDelete.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(undefined, {
      onSuccess: () => closeEditor(t('result.delete')),
      onSettled: refreshPastStops,
    });
  }

  return (
    <EditorScreen
      title={t('editStop')}
      headerAction={
        <IconButton
          icon="delete"
          color="error"
          label={t('deleteStop')}
          isDisabled={isOffline || deletion.isPending}
          onPress={() => void confirmDeletion()}
        />
      }
      isRestored={editor.isRestored}
      error={editor.error ?? deletion.error}
      scrollRef={editor.errorScroll.scrollRef}
      footer={
        <ButtonRow>
          {!hasEnded && (
            <SaveButton
              variant="secondary"
              label={t(`${toggleAction}Stop`)}
              isBusy={editor.pendingAction === toggleAction}
              onPress={() => editor.save(toggleAction)}
            />
          )}
          <SaveButton
            label={t('common:save')}
            isBusy={editor.pendingAction === 'save'}
            onPress={() => editor.save('save')}
          />
        </ButtonRow>
      }
    >
      {stop.isCancelled && (
        <Banner tone="warning" icon="event_busy" message={t('cancelledNotice')} />
      )}
      <StopFields editor={editor} stops={stops} />
    </EditorScreen>
  );
}
