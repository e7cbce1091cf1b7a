import { useNavigation } from '@react-navigation/native';
import { formatDate } from '@takeout/domain/labels/date-labels';
import { compareStops, type ScheduleStop } from '@takeout/domain/stops/schedule-stop';
import { addDays, getJapanDate } from '@takeout/domain/time/japan-time';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '../../components/operator/editor-screen';
import { SaveButton } from '../../components/operator/save-button';
import { useLocale } from '../../i18n/use-locale';
import { useServices } from '../../services/services-context';
import { ButtonRow } from '../../ui/button-row';
import { getDefaultDate } from './stop-defaults';
import { StopFields } from './stop-fields';
import { createStopFormValues, getNewStopDraftKey } from './stop-form-values';
import { useStopEditor, type SaveAction } from './use-stop-editor';

interface NewStopEditorProps {
  listingId: string;
  /** Defaults to the first day without a stop. */
  date: string | undefined;
  stops: ScheduleStop[];
}

export function NewStopEditor({ listingId, date, stops }: NewStopEditorProps): ReactNode {
  const { t } = useTranslation(['truck-schedule', 'common']);
  const navigation = useNavigation();
  const locale = useLocale();
  const { clock, createId, toast } = useServices();
  const [defaultValues] = useState(() => {
    const firstDate = date ?? getDefaultDate(stops, getJapanDate(clock.now()), clock.now());
    return createStopFormValues(listingId, { id: createId(), date: firstDate }, stops);
  });
  const editor = useStopEditor({
    draftKey: getNewStopDraftKey(listingId),
    defaultValues,
    stops,
    onSaved: handleSaved,
  });
  const dayCount = useWatch({ control: editor.form.control, name: 'days' }).length;

  function handleSaved(action: SaveAction, savedStops: ScheduleStop[]): void {
    const lastDate = savedStops.at(-1)?.date ?? '';
    toast.show(
      t('added', { count: savedStops.length, date: formatDate(lastDate, locale) }),
      'success',
    );
    if (!navigation.isFocused()) return;
    if (action !== 'saveAndAddNext') return navigation.goBack();
    const schedule = [...stops, ...savedStops].sort(compareStops);
    const nextDate = getDefaultDate(schedule, addDays(lastDate, 1), clock.now());
    editor.clearDraft(
      createStopFormValues(listingId, { id: createId(), date: nextDate }, savedStops),
    );
    editor.errorScroll.scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <EditorScreen
      title={t('addStop')}
      isRestored={editor.isRestored}
      error={editor.error}
      scrollRef={editor.errorScroll.scrollRef}
      footer={
        <ButtonRow>
          <SaveButton
            variant="secondary"
            label={t('saveAndAddNext')}
            isBusy={editor.pendingAction === 'saveAndAddNext'}
            onPress={() => editor.save('saveAndAddNext')}
          />
          <SaveButton
            label={dayCount > 1 ? t('saveDays', { dayCount }) : t('common:save')}
            isBusy={editor.pendingAction === 'save'}
            onPress={() => editor.save('save')}
          />
        </ButtonRow>
      }
    >
      <StopFields editor={editor} stops={stops} canAddDays />
    </EditorScreen>
  );
}
