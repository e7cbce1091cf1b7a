import type { HoursGroup } from '@takeout/domain/hours/hours-groups';
import { getWeekdayLabel } from '@takeout/domain/labels/date-labels';
import { DAYS_PER_WEEK } from '@takeout/domain/time/japan-time';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '../../../components/operator/editor-screen';
import { SaveButton } from '../../../components/operator/save-button';
import { useErrorScroll } from '../../../components/operator/use-error-scroll';
import { useLocale } from '../../../i18n/use-locale';
import { Button } from '../../../ui/button';
import { ListItem } from '../../../ui/list-item';
import { RowCard } from '../../../ui/row-card';
import { SwitchRow } from '../../../ui/switch-row';
import { useEditedListing } from '../edited-listing';
import { useSectionForm } from '../use-section-form';
import { getIntervalErrors } from './hours-errors';
import { addGroup, hoursFormSchema, listDaysOff, toggleDay, toHoursGroups } from './hours-form';
import { HoursGroupCard } from './hours-group-card';

export function HoursScreen(): ReactNode {
  const { t } = useTranslation(['listing-sections', 'common']);
  const locale = useLocale();
  const { hours, closedOnHolidays } = useEditedListing();
  const savedGroups = toHoursGroups(hours);
  const { form, isRestored, savePatch, isSaving, error } = useSectionForm(
    'Hours',
    hoursFormSchema,
    {
      groups: savedGroups.length > 0 ? savedGroups : addGroup([]),
      closedOnHolidays,
    },
  );
  const { field: groupsField } = useController({ control: form.control, name: 'groups' });
  const { field: holidays } = useController({ control: form.control, name: 'closedOnHolidays' });
  const { scrollRef, trackField, scrollToFirstError } = useErrorScroll();
  const groups = groupsField.value;
  const setGroups: (groups: HoursGroup[]) => void = groupsField.onChange;
  const errors = getIntervalErrors(groups);
  const daysOff = listDaysOff(groups).map((day) => getWeekdayLabel(day, locale));

  const submitForm = form.handleSubmit(
    (patch) => savePatch(patch),
    () => scrollToFirstError([`groups.${errors.findIndex((codes) => codes.some(Boolean))}`]),
  );

  return (
    <EditorScreen
      title={t('hours.title')}
      isRestored={isRestored}
      error={error}
      scrollRef={scrollRef}
      footer={<SaveButton label={t('common:save')} isBusy={isSaving} onPress={submitForm} />}
    >
      {groups.map((group, index) => (
        <HoursGroupCard
          key={index}
          group={group}
          errors={errors[index] ?? []}
          onLayout={trackField(`groups.${index}`)}
          onToggleDay={(day) => setGroups(toggleDay(groups, index, day))}
          onChangeIntervals={(intervals) =>
            setGroups(
              intervals.length === 0
                ? groups.filter((other) => other !== group)
                : groups.map((other) => (other === group ? { ...group, intervals } : other)),
            )
          }
        />
      ))}
      {groups.length < DAYS_PER_WEEK && (
        <Button
          variant="secondary"
          icon="add"
          label={t(groups.length === 0 ? 'hours.addFirstGroup' : 'hours.addGroup')}
          onPress={() => setGroups(addGroup(groups))}
        />
      )}
      <RowCard>
        {daysOff.length < DAYS_PER_WEEK && (
          <ListItem
            title={t('hours.daysOff')}
            value={daysOff.join(' · ') || t('hours.noDaysOff')}
          />
        )}
        <SwitchRow
          label={t('hours.closedOnHolidays')}
          value={holidays.value}
          onValueChange={holidays.onChange}
        />
      </RowCard>
    </EditorScreen>
  );
}
