import { zodResolver } from '@hookform/resolvers/zod';
import { formatISO } from 'date-fns/formatISO';
import type { TFunction } from 'i18next';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Card, FieldError, IconBadge, Text } from '@/components/base';
import type { ItemFormContext } from '@/components/forms/ItemDraftLoader';
import { ItemFormLayout } from '@/components/forms/ItemFormLayout';
import { PhotoAndLocationFields } from '@/components/forms/PhotoAndLocationFields';
import type { PlantFields } from '@/drafts/itemDrafts';
import type { Coordinate } from '@/geo/coordinate';
import { useLanguage, useNow } from '@/hooks';
import { useItemForm } from '@/hooks/forms/useItemForm';
import { useRewardRates } from '@/hooks/rewards/useRewardRates';
import { useServices } from '@/services';
import { createStyles } from '@/styles';
import { countCodePoints } from '@/utils/countCodePoints';

import { SpeciesField } from './SpeciesField';

const MAX_SPECIES_NAME_LENGTH = 100;
const EARLIEST_PLANTING_DATE = '1900-01-01';
const DAY_REFRESH_INTERVAL_MS = 60_000;

/** Dates are `yyyy-MM-dd` strings throughout, so no time zone shifts them. */
function createPlantSchema(t: TFunction<'plantings'>, today: string) {
  return z.object({
    speciesName: z
      .string()
      .trim()
      .min(1, t('form.speciesRequired'))
      .refine(
        (name) => countCodePoints(name) <= MAX_SPECIES_NAME_LENGTH,
        t('form.speciesTooLong', { max: MAX_SPECIES_NAME_LENGTH }),
      ),
    speciesTaxonId: z.string().nullable(),
    plantedOn: z.iso
      .date(t('form.dateInvalid'))
      .refine((date) => date >= EARLIEST_PLANTING_DATE, t('form.dateTooEarly'))
      .refine((date) => date <= today, t('form.dateInFuture')),
  });
}

function getInitialFields(
  { draft, editedItem }: ItemFormContext<PlantFields>,
  today: string,
): PlantFields {
  if (draft) return draft.fields;
  if (editedItem?.kind !== 'plant') {
    return { speciesName: '', speciesTaxonId: null, plantedOn: today };
  }
  const { speciesName, speciesTaxonId, plantedOn } = editedItem.payload;
  return { speciesName, speciesTaxonId, plantedOn };
}

interface PlantFormProps {
  context: ItemFormContext<PlantFields>;
  fallbackCoordinate: Coordinate | null;
}

export function PlantForm({ context, fallbackCoordinate }: PlantFormProps) {
  const { t } = useTranslation('plantings');
  const styles = useStyles();
  const language = useLanguage();
  const rewardRates = useRewardRates();
  const { DateField } = useServices().datePicker;
  const today = formatISO(useNow(DAY_REFRESH_INTERVAL_MS), { representation: 'date' });
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createPlantSchema(t, today)),
    defaultValues: getInitialFields(context, today),
  });
  const { errors, isSubmitted } = formState;
  const [speciesName, speciesTaxonId, plantedOn] = useWatch({
    control,
    name: ['speciesName', 'speciesTaxonId', 'plantedOn'],
  });
  const itemForm = useItemForm(context, { speciesName, speciesTaxonId, plantedOn });

  const submitPlanting = handleSubmit((fields) =>
    itemForm.submitItem((location) => ({ kind: 'plant', payload: { ...fields, ...location } })),
  );

  return (
    <ItemFormLayout
      context={context}
      itemForm={itemForm}
      submitLabel={t('form.submit')}
      eitAmount={rewardRates?.plant}
      isSubmitted={isSubmitted}
      hasFieldErrors={Object.keys(errors).length > 0}
      onSubmit={submitPlanting}
    >
      <SpeciesField
        value={{ speciesName, speciesTaxonId }}
        error={errors.speciesName?.message}
        onChange={(species) => {
          setValue('speciesTaxonId', species.speciesTaxonId);
          setValue('speciesName', species.speciesName, { shouldValidate: true });
        }}
      />
      <PhotoAndLocationFields
        itemForm={itemForm}
        pinImageName="planting"
        fallbackCoordinate={fallbackCoordinate}
        areErrorsVisible={isSubmitted}
      />
      <View style={styles.field}>
        <Text variant="overline">{t('form.date')}</Text>
        <Card padding="ms" style={styles.dateCard}>
          <IconBadge icon="calendar" tone="planting" shape="square" size={44} />
          <DateField
            value={plantedOn}
            maximumDate={today}
            language={language}
            accessibilityLabel={t('form.date')}
            onChange={(date) => setValue('plantedOn', date, { shouldValidate: true })}
          />
        </Card>
        <FieldError message={errors.plantedOn?.message} />
      </View>
    </ItemFormLayout>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  field: { gap: spacing.sm },
  dateCard: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.ms },
}));
