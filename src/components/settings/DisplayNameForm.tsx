import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, ControlledField } from '@/components/base';
import { useErrorMessage, useSession } from '@/hooks';
import { useDisplayNameMutation } from '@/hooks/account/useProfileMutations';
import { createDisplayNameSchema, DISPLAY_NAME_LENGTH } from '@/session/accountSchemas';

export function DisplayNameForm({ onSaved }: { onSaved: () => void }) {
  const { t } = useTranslation(['onboarding', 'common']);
  const { user } = useSession();
  const getErrorMessage = useErrorMessage();
  const saveName = useDisplayNameMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(
      z.object({
        displayName: createDisplayNameSchema(t('profile.invalidName', DISPLAY_NAME_LENGTH)),
      }),
    ),
    defaultValues: { displayName: user.displayName ?? '' },
  });

  const submitName = handleSubmit(({ displayName }) =>
    saveName.mutate(displayName, {
      onSuccess: onSaved,
      onError: (error) => setError('displayName', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <>
      <ControlledField
        control={control}
        name="displayName"
        label={t('profile.nameLabel')}
        isLabelHidden
        maxCharacters={DISPLAY_NAME_LENGTH.max}
        autoFocus
        autoComplete="nickname"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => void submitName()}
      />
      <Button label={t('common:save')} isLoading={saveName.isPending} onPress={submitName} />
    </>
  );
}
