import type { PlaceSuggestion } from '@takeout/domain/places/place';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services/services-context';
import { useReferencePosition } from '../../../state/location/use-reference-point';
import { Banner } from '../../../ui/banner';
import { ListItem } from '../../../ui/list-item';
import { RowCard } from '../../../ui/row-card';
import { useDebouncedValue } from '../../../ui/use-debounced-value';
import type { BasicsOutput, BasicsValues } from './basics-form';

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 3;

/** A failed lookup shows nothing, and the operator continues by hand. */
function useSuggestions(name: string): PlaceSuggestion[] {
  const { placeLookup } = useServices();
  const origin = useReferencePosition();
  const query = useDebouncedValue(name.trim());
  const { data = [] } = useQuery({
    queryKey: ['place-suggestions', query, origin],
    queryFn: () =>
      query.length < MIN_QUERY_LENGTH ? [] : placeLookup.suggest(query, origin?.lat, origin?.lng),
    placeholderData: keepPreviousData,
  });
  return data.slice(0, MAX_SUGGESTION_COUNT);
}

interface NameSuggestionsProps {
  form: UseFormReturn<BasicsValues, unknown, BasicsOutput>;
}

export function NameSuggestions({ form }: NameSuggestionsProps): ReactNode {
  const { t } = useTranslation(['listing-sections', 'common']);
  const [name, chosenSuggestion] = useWatch({
    control: form.control,
    name: ['name', 'suggestion'],
  });
  const suggestions = useSuggestions(name);

  function chooseSuggestion(suggestion: PlaceSuggestion): void {
    form.setValue('name', suggestion.name, { shouldValidate: true });
    form.setValue('suggestion', suggestion);
  }

  if (chosenSuggestion) {
    return (
      <Banner
        icon="location_on-fill"
        message={t('basics.suggestionChosen', {
          place: chosenSuggestion.address ?? chosenSuggestion.name,
        })}
        action={{ label: t('common:remove'), onPress: () => form.setValue('suggestion', null) }}
      />
    );
  }
  if (suggestions.length === 0) return null;
  return (
    <RowCard label={t('basics.suggestions')}>
      {suggestions.map((suggestion, index) => (
        <ListItem
          key={index}
          icon="location_on"
          title={suggestion.name}
          subtitle={suggestion.address}
          hasChevron={false}
          onPress={() => chooseSuggestion(suggestion)}
        />
      ))}
    </RowCard>
  );
}
