import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useActionMenu, useConfirm, useFeedback } from '@/hooks';
import { type PhotoSource, UPLOAD_PHOTO_SIZE_PX, useServices } from '@/services';

interface PhotoChooser {
  openPhotoMenu: () => void;
  isPreparing: boolean;
}

/**
 * Lets the user take or choose a photo, reduces it and keeps it in the document directory, so
 * that a draft can name it. `onChange` gets its relative path, and the file at `photoPath` is
 * deleted.
 */
export function usePhotoChooser(
  photoPath: string | null,
  onChange: (photoPath: string) => void,
): PhotoChooser {
  const { t } = useTranslation(['queue', 'common']);
  const { crashReporter, idGenerator, mediaFiles, photoPicker, systemSettings } = useServices();
  const showActionMenu = useActionMenu();
  const confirm = useConfirm();
  const { showError } = useFeedback();

  async function offerSettings(source: PhotoSource) {
    const isConfirmed = await confirm({
      title: t('form.photoDeniedTitle'),
      message: t(`form.photoDenied.${source}`),
      confirmLabel: t('common:openSettings'),
    });
    if (isConfirmed) await systemSettings.openSettings();
  }

  async function storePhoto(pickedUri: string) {
    const reducedUri = await mediaFiles.downscalePhoto(pickedUri, UPLOAD_PHOTO_SIZE_PX);
    const newPhotoPath = `drafts/${idGenerator.createId()}.jpg`;
    await mediaFiles.copyToDocuments(reducedUri, newPhotoPath);
    onChange(newPhotoPath);
    const unusedUris = photoPath ? [reducedUri, mediaFiles.resolveUri(photoPath)] : [reducedUri];
    await Promise.all(unusedUris.map(mediaFiles.deleteFile)).catch(crashReporter.reportError);
  }

  const { mutate: pickPhoto, isPending } = useMutation({
    mutationFn: async (source: PhotoSource) => {
      const result = await photoPicker.pickPhoto(source);
      if (result.status === 'picked') await storePhoto(result.uri);
      if (result.status === 'denied') await offerSettings(source);
    },
    onError: () => showError(t('form.photoUnusable')),
  });

  return {
    isPreparing: isPending,
    openPhotoMenu: () =>
      showActionMenu({
        actions: [
          { label: t('form.takePhoto'), icon: 'camera', onPress: () => pickPhoto('camera') },
          { label: t('form.choosePhoto'), icon: 'image', onPress: () => pickPhoto('library') },
        ],
      }),
  };
}
