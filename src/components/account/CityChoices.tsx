import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, FieldError, OptionRow, QueryState, SkeletonList, Text } from '@/components/base';
import type { Coordinate } from '@/geo/coordinate';
import { useErrorMessage, useFormat } from '@/hooks';
import { useCityChoicesQuery } from '@/hooks/account/useCityChoicesQuery';
import { useHomeAreaMutation } from '@/hooks/account/useProfileMutations';
import { createStyles } from '@/styles';

interface CityChoicesProps {
  position: Coordinate;
  onSaved: () => void;
}

export function CityChoices({ position, onSaved }: CityChoicesProps) {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const { formatDistance } = useFormat();
  const getErrorMessage = useErrorMessage();
  const citiesQuery = useCityChoicesQuery(position);
  const saveHomeArea = useHomeAreaMutation();
  const [selectedCityId, setSelectedCityId] = useState<string>();
  const selectedCity =
    citiesQuery.data?.find((city) => city.id === selectedCityId) ?? citiesQuery.data?.[0];

  return (
    <>
      <Text variant="caption">{t('homeArea.chooseCity')}</Text>
      <QueryState
        query={citiesQuery}
        isCompact
        skeleton={<SkeletonList rowCount={3} rowHeight={56} />}
      >
        {(cities) => (
          <View role="radiogroup" accessibilityLabel={t('homeArea.cities')} style={styles.cities}>
            {cities.map((city) => (
              <OptionRow
                key={city.id}
                title={`${city.name}, ${city.countryCode}`}
                value={formatDistance(city.distanceKm * 1000)}
                isSelected={city === selectedCity}
                onPress={() => setSelectedCityId(city.id)}
              />
            ))}
          </View>
        )}
      </QueryState>
      {saveHomeArea.isError && <FieldError message={getErrorMessage(saveHomeArea.error)} />}
      {selectedCity && (
        <Button
          label={t('homeArea.confirm', { city: selectedCity.name })}
          isLoading={saveHomeArea.isPending}
          onPress={() =>
            saveHomeArea.mutate({ ...position, cityId: selectedCity.id }, { onSuccess: onSaved })
          }
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({ cities: { gap: spacing.sm } }));
