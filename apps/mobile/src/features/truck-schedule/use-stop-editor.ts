import type { ScheduleStop } from '@takeout/domain/stops/schedule-stop';
import { getStopError } from '@takeout/domain/stops/stop-rules';
import { useSetAtom } from 'jotai';
import { useState } from 'react';
import { useErrorScroll } from '../../components/operator/use-error-scroll';
import { useServices } from '../../services/services-context';
import { setServerErrors } from '../../state/operator/set-server-errors';
import { useDraftForm, type DraftForm } from '../../state/operator/use-draft-form';
import { useListingMutation } from '../../state/operator/use-listing-mutation';
import { isAlreadySaved, stopFormSchema, type StopFormValues } from './stop-form-values';
import { displayedDateAtom } from './use-displayed-week';
import { useRefreshPastStops } from './use-schedule-stops';

export type SaveAction = 'save' | 'saveAndAddNext' | 'cancel' | 'restore';

const CHANGES_BY_ACTION: Partial<Record<SaveAction, Partial<ScheduleStop>>> = {
  cancel: { isCancelled: true },
  restore: { isCancelled: false },
};

interface StopEditorOptions {
  draftKey: string;
  defaultValues: StopFormValues;
  /** The saved schedule. */
  stops: ScheduleStop[];
  onSaved: (action: SaveAction, savedStops: ScheduleStop[]) => void;
}

export interface StopEditor extends DraftForm<StopFormValues, ScheduleStop[]> {
  errorScroll: ReturnType<typeof useErrorScroll>;
  save: (action: SaveAction) => void;
  pendingAction: SaveAction | null;
  /** The failure of the last save, unless a field shows it. */
  error: Error | null;
}

export function useStopEditor({ stops, onSaved, ...formOptions }: StopEditorOptions): StopEditor {
  const { clock, haptics } = useServices();
  const draft = useDraftForm({
    ...formOptions,
    schema: stopFormSchema,
    isDraftObsolete: (values) => isAlreadySaved(values, stops),
  });
  const errorScroll = useErrorScroll();
  const setDisplayedDate = useSetAtom(displayedDateAtom);
  const refreshPastStops = useRefreshPastStops();
  const { mutateAsync: saveStop } = useListingMutation((apiClient, stop: ScheduleStop) =>
    apiClient.saveStop(stop.listingId, stop.id, stop),
  );
  const [pendingAction, setPendingAction] = useState<SaveAction | null>(null);
  const [error, setError] = useState<Error | null>(null);

  function revealErrors(): void {
    haptics.play('error');
    const hasTimeError = (['start', 'end'] as const).some(
      (name) => draft.form.getFieldState(name).invalid,
    );
    errorScroll.scrollToFirstError([hasTimeError ? 'time' : 'location']);
  }

  async function saveStops(action: SaveAction, formStops: ScheduleStop[]): Promise<void> {
    const newStops = formStops.map((stop) => ({ ...stop, ...CHANGES_BY_ACTION[action] }));
    setPendingAction(action);
    setError(null);
    try {
      // Every day is checked before the first request, so a refused day leaves all of them unsaved.
      const refusal = newStops.map((stop) => getStopError(stops, stop, clock.now())).find(Boolean);
      if (refusal) throw refusal;
      for (const stop of newStops) await saveStop(stop);
    } catch (failure) {
      if (setServerErrors(draft.form, failure)) revealErrors();
      else setError(failure as Error);
      return;
    } finally {
      setPendingAction(null);
      refreshPastStops();
    }
    haptics.play('success');
    setDisplayedDate(draft.form.getValues('days')[0].date);
    draft.clearDraft();
    onSaved(action, newStops);
  }

  return {
    ...draft,
    errorScroll,
    pendingAction,
    error,
    save(action) {
      if (pendingAction !== null) return;
      void draft.form.handleSubmit((formStops) => saveStops(action, formStops), revealErrors)();
    },
  };
}
