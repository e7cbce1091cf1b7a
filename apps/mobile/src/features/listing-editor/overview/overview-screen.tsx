import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '../../../components/operator/editor-screen';
import { useErrorScroll } from '../../../components/operator/use-error-scroll';
import { useIsOffline } from '../../../state/connectivity';
import { Button } from '../../../ui/button';
import { useEditedListing } from '../edited-listing';
import { useEditorNavigation } from '../editor-navigation';
import { PhotoSection } from '../photos/photo-section';
import { EcoBoxCard } from './eco-box-card';
import { ListingActions } from './listing-actions';
import { OverviewFooter } from './overview-footer';
import { PublishStatus } from './publish-status';
import { SectionList } from './section-list';
import { TermsSheet } from './terms-sheet';
import { useOverviewForm } from './use-overview-form';

export function OverviewScreen(): ReactNode {
  const { t } = useTranslation('listing-editor');
  const navigation = useEditorNavigation();
  const listing = useEditedListing();
  const isOffline = useIsOffline();
  const { scrollRef, trackField, scrollToFirstError } = useErrorScroll();
  const overviewForm = useOverviewForm((missing) =>
    scrollToFirstError(
      missing.map((requirement) => (requirement === 'ecoPerk' ? 'ecoBox' : 'sections')),
    ),
  );

  function openPreview(): void {
    const showListing = (): void => navigation.navigate('ListingDetail', { listingId: listing.id });
    // The preview shows what is saved, and saving a published listing would show it to diners.
    if (listing.status === 'published' || isOffline) showListing();
    else overviewForm.saveChanges(showListing);
  }

  return (
    <EditorScreen
      title={listing.name}
      headerAction={<Button variant="text" label={t('overview.preview')} onPress={openPreview} />}
      isRestored={overviewForm.isRestored}
      error={overviewForm.error}
      scrollRef={scrollRef}
      footer={<OverviewFooter overviewForm={overviewForm} />}
    >
      <PublishStatus />
      <PhotoSection />
      <SectionList
        isPublishBlocked={overviewForm.isPublishBlocked}
        onLayout={trackField('sections')}
      />
      <EcoBoxCard control={overviewForm.form.control} onLayout={trackField('ecoBox')} />
      <ListingActions clearDraft={overviewForm.clearDraft} />
      <TermsSheet isOpen={overviewForm.isAskingTerms} onAnswer={overviewForm.answerTerms} />
    </EditorScreen>
  );
}
