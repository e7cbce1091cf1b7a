import {
  getMissingRequirements,
  type PublishRequirement,
} from '@takeout/domain/listing/publishing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import { useNow } from '../../../state/now';
import type { IconName } from '../../../ui/icon';
import { RowCard } from '../../../ui/row-card';
import { useEditedListing } from '../edited-listing';
import { getDraftKey, useEditorNavigation, type EditorParamList } from '../editor-navigation';
import { SectionRow } from './section-row';
import { useSectionSummaries, type SectionName } from './use-section-summaries';

interface Section {
  icon: IconName;
  routeName: keyof EditorParamList | 'TruckSchedule';
  requirement?: PublishRequirement;
}

const SECTIONS: Record<SectionName, Section> = {
  basics: { icon: 'storefront', routeName: 'Basics', requirement: 'category' },
  location: { icon: 'location_on', routeName: 'Location', requirement: 'position' },
  schedule: { icon: 'calendar_month', routeName: 'TruckSchedule', requirement: 'stops' },
  menu: { icon: 'menu_book', routeName: 'Menu', requirement: 'menu' },
  hours: { icon: 'schedule', routeName: 'Hours' },
  closures: { icon: 'event_busy', routeName: 'Closures' },
};

const SECTION_NAMES_BY_TYPE = {
  shop: ['basics', 'location', 'menu', 'hours', 'closures'],
  truck: ['basics', 'schedule', 'menu'],
} as const;

interface SectionListProps extends Pick<ViewProps, 'onLayout'> {
  isPublishBlocked: boolean;
}

export function SectionList({ isPublishBlocked, onLayout }: SectionListProps): ReactNode {
  const { t } = useTranslation(['listing-editor', 'listing-sections', 'menu-editor']);
  const navigation = useEditorNavigation();
  const listing = useEditedListing();
  const summaries = useSectionSummaries();
  const missing = getMissingRequirements(listing, useNow());
  return (
    <RowCard onLayout={onLayout}>
      {SECTION_NAMES_BY_TYPE[listing.type].map((name) => {
        const { icon, routeName, requirement } = SECTIONS[name];
        const isMissing = requirement !== undefined && missing.includes(requirement);
        const isEmpty = isMissing || summaries[name] === '';
        const missingState = isPublishBlocked ? 'blocking' : 'missing';
        return (
          <SectionRow
            key={name}
            icon={icon}
            title={t(name === 'menu' ? 'menu-editor:menu.title' : `listing-sections:${name}.title`)}
            summary={isEmpty ? t(`overview.empty.${name}`) : summaries[name]}
            state={isMissing ? missingState : isEmpty ? 'optional' : 'complete'}
            draftKey={getDraftKey(listing.id, routeName)}
            onPress={() =>
              routeName === 'TruckSchedule'
                ? navigation.navigate(routeName, { listingId: listing.id })
                : navigation.navigate(routeName)
            }
          />
        );
      })}
    </RowCard>
  );
}
