import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ControlledField, Notice } from '@/components/base';
import type { ItemFormContext } from '@/components/forms/ItemDraftLoader';
import { ItemFormLayout } from '@/components/forms/ItemFormLayout';
import { PhotoAndLocationFields } from '@/components/forms/PhotoAndLocationFields';
import type { ReportFields } from '@/drafts/itemDrafts';
import type { Coordinate } from '@/geo/coordinate';
import { useItemForm } from '@/hooks/forms/useItemForm';
import { useRewardRates } from '@/hooks/rewards/useRewardRates';
import { REPORT_TYPES } from '@/queue';
import { countCodePoints } from '@/utils/countCodePoints';

import { NearbyReports } from './NearbyReports';
import { RagweedAid } from './RagweedAid';
import { ReportTypeField } from './ReportTypeField';

const MAX_NOTE_LENGTH = 500;

function createReportSchema(t: TFunction<'reports'>) {
  return z.object({
    type: z
      .enum(REPORT_TYPES)
      .nullable()
      .pipe(z.enum(REPORT_TYPES, t('form.typeRequired'))),
    note: z
      .string()
      .trim()
      .refine(
        (note) => countCodePoints(note) <= MAX_NOTE_LENGTH,
        t('form.noteTooLong', { max: MAX_NOTE_LENGTH }),
      ),
  });
}

function getInitialFields({ draft, editedItem }: ItemFormContext<ReportFields>): ReportFields {
  if (draft) return draft.fields;
  if (editedItem?.kind !== 'report') return { type: null, note: '' };
  return { type: editedItem.payload.type, note: editedItem.payload.note };
}

interface ReportFormProps {
  context: ItemFormContext<ReportFields>;
  fallbackCoordinate: Coordinate | null;
}

export function ReportForm({ context, fallbackCoordinate }: ReportFormProps) {
  const { t } = useTranslation('reports');
  const rewardRates = useRewardRates();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createReportSchema(t)),
    defaultValues: getInitialFields(context),
  });
  const { errors, isSubmitted } = formState;
  const [type, note] = useWatch({ control, name: ['type', 'note'] });
  const itemForm = useItemForm(context, { type, note });

  const emergencyHint = { icon: 'phone-alert-outline', message: t('form.emergency') } as const;

  const submitReport = handleSubmit((fields) =>
    itemForm.submitItem((location) => ({ kind: 'report', payload: { ...fields, ...location } })),
  );

  return (
    <ItemFormLayout
      context={context}
      itemForm={itemForm}
      submitLabel={t('form.submit')}
      eitAmount={rewardRates?.report}
      isSubmitted={isSubmitted}
      hasFieldErrors={Object.keys(errors).length > 0}
      hint={type === 'hazard' ? undefined : emergencyHint}
      onSubmit={submitReport}
    >
      <ReportTypeField
        value={type}
        error={errors.type?.message}
        onChange={(newType) => setValue('type', newType, { shouldValidate: true })}
      />
      {type === 'ragweed' && <RagweedAid />}
      {type === 'hazard' && <Notice tone="error" {...emergencyHint} />}
      <PhotoAndLocationFields
        itemForm={itemForm}
        pinImageName={type ?? 'dumping'}
        fallbackCoordinate={fallbackCoordinate}
        areErrorsVisible={isSubmitted}
      />
      {type && itemForm.location && itemForm.status === 'ready' && (
        <NearbyReports type={type} coordinate={itemForm.location} />
      )}
      <ControlledField
        multiline
        control={control}
        name="note"
        label={t('form.note')}
        placeholder={t('form.notePlaceholder')}
        maxCharacters={MAX_NOTE_LENGTH}
      />
    </ItemFormLayout>
  );
}
