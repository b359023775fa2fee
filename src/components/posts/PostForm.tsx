import { useTranslation } from 'react-i18next';

import { MAX_POST_LENGTH } from '@/api/posts';
import { Button, ControlledField, Notice, Screen } from '@/components/base';
import { PhotoTile } from '@/components/forms/PhotoTile';
import { useIsOnline } from '@/hooks';
import type { PostDraft } from '@/hooks/posts/postDraft';
import { usePostForm } from '@/hooks/posts/usePostForm';
import type { FormDraft } from '@/hooks/queue/useFormDraft';
import { createStyles } from '@/styles';

export function PostForm({ formDraft }: { formDraft: FormDraft<PostDraft> }) {
  const { t } = useTranslation('posts');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { control, photoUri, photoChooser, removePhoto, isPublishing, publishPost } =
    usePostForm(formDraft);

  return (
    <Screen
      title={t('compose')}
      leading="close"
      footer={
        <Button
          label={t('composer.publish')}
          icon="send"
          isDisabled={!isOnline || photoChooser.isPreparing}
          isLoading={isPublishing}
          onPress={publishPost}
        />
      }
    >
      {!isOnline && <Notice icon="cloud-off-outline" tone="info" message={t('composer.offline')} />}
      <ControlledField
        control={control}
        name="text"
        label={t('composer.text')}
        placeholder={t('composer.placeholder')}
        hint={t('composer.audience')}
        maxCharacters={MAX_POST_LENGTH}
        readOnly={isPublishing}
        multiline
        autoFocus
        style={styles.text}
      />
      <PhotoTile
        uri={photoUri}
        isPreparing={photoChooser.isPreparing}
        onPress={photoChooser.openPhotoMenu}
        style={photoUri !== undefined && styles.photo}
      />
      {photoUri && (
        <Button
          label={t('composer.removePhoto')}
          icon="close"
          variant="ghost"
          size="small"
          isDisabled={isPublishing}
          onPress={removePhoto}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  text: { minHeight: 144 },
  photo: { aspectRatio: 16 / 10 },
}));
