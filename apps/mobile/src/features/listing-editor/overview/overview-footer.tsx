import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveButton } from '../../../components/operator/save-button';
import { ButtonRow } from '../../../ui/button-row';
import { useEditedListing } from '../edited-listing';
import { useEditorNavigation } from '../editor-navigation';
import type { OverviewForm } from './use-overview-form';

export function OverviewFooter({ overviewForm }: { overviewForm: OverviewForm }): ReactNode {
  const { t } = useTranslation(['listing-editor', 'common']);
  const navigation = useEditorNavigation();
  const { status, isSuspended } = useEditedListing();
  const { hasChanges, isSaving, publish, saveChanges } = overviewForm;
  const canPublish = status !== 'published' && !isSuspended;
  const closeLabel = t(hasChanges ? 'common:save' : 'common:done');
  return (
    <ButtonRow>
      <SaveButton
        variant={canPublish ? 'secondary' : 'primary'}
        label={status === 'draft' ? t('overview.saveDraft') : closeLabel}
        isBusy={isSaving && !canPublish}
        isDisabled={isSaving && canPublish}
        onPress={() => saveChanges(navigation.goBack)}
      />
      {canPublish && (
        <SaveButton label={t('overview.publish')} isBusy={isSaving} onPress={publish} />
      )}
    </ButtonRow>
  );
}
