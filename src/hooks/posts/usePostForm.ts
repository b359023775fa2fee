import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MAX_POST_LENGTH } from '@/api/posts';
import { usePhotoChooser } from '@/hooks/forms/usePhotoChooser';
import type { FormDraft } from '@/hooks/queue/useFormDraft';
import { useServices } from '@/services';
import { countCodePoints } from '@/utils/countCodePoints';

import type { PostDraft } from './postDraft';
import { usePublishPostMutation } from './postQueries';

/** The composer's fields, photo, draft and submission. Call it once the draft has loaded. */
export function usePostForm({ draft, saveDraft, clearDraft }: FormDraft<PostDraft>) {
  const { t } = useTranslation('posts');
  const navigation = useNavigation();
  const { crashReporter, idGenerator, mediaFiles } = useServices();
  const textSchema = z
    .string()
    .trim()
    .min(1, t('composer.textRequired'))
    .refine(
      (text) => countCodePoints(text) <= MAX_POST_LENGTH,
      t('composer.textTooLong', { max: MAX_POST_LENGTH }),
    );
  const { control, handleSubmit, setValue, subscribe } = useForm({
    resolver: zodResolver(z.object({ text: textSchema, photoPath: z.string().nullable() })),
    defaultValues: { text: draft?.text ?? '', photoPath: draft?.photoPath ?? null },
  });

  const currentDraftRef = useRef(draft);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          const savedDraft = currentDraftRef.current;
          if (values.text === savedDraft?.text && values.photoPath === savedDraft.photoPath) return;
          currentDraftRef.current = { ...values, id: idGenerator.createId() };
          saveDraft(currentDraftRef.current);
        },
      }),
    [idGenerator, saveDraft, subscribe],
  );

  const photoPath = useWatch({ control, name: 'photoPath' });
  const photoUri = photoPath ? mediaFiles.resolveUri(photoPath) : undefined;
  const photoChooser = usePhotoChooser(photoPath, (path) => setValue('photoPath', path));

  const publication = usePublishPostMutation(async () => {
    await clearDraft();
    if (navigation.isFocused()) navigation.goBack();
  });

  return {
    control,
    photoUri,
    photoChooser,
    isPublishing: publication.isPending || publication.isSuccess,
    removePhoto: () => {
      setValue('photoPath', null);
      if (photoUri) mediaFiles.deleteFile(photoUri).catch(crashReporter.reportError);
    },
    publishPost: () =>
      handleSubmit(() => currentDraftRef.current && publication.mutate(currentDraftRef.current))(),
  };
}
