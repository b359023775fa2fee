import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { hasErrorCode } from '@/api/errors';
import { Button, ControlledField, Text } from '@/components/base';
import { OnboardingFrame } from '@/components/onboarding/OnboardingFrame';
import { useErrorMessage } from '@/hooks';
import { useRequestCodeMutation } from '@/hooks/onboarding/useSignInMutations';
import type { SignInScreenProps } from '@/navigation/types';
import { createEmailSchema } from '@/session/accountSchemas';

export function EmailScreen({ navigation }: SignInScreenProps<'Email'>) {
  const { t } = useTranslation('onboarding');
  const getErrorMessage = useErrorMessage();
  const requestCode = useRequestCodeMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ email: createEmailSchema(t('email.invalid')) })),
    defaultValues: { email: '' },
  });

  const submitEmail = handleSubmit(({ email }) => {
    if (requestCode.isPending) return;
    requestCode.mutate(email, {
      onSuccess: () => navigation.navigate('Code', { email }),
      onError: (error) => {
        const isInvalid = hasErrorCode(error, 'INVALID_REQUEST');
        setError('email', { message: isInvalid ? t('email.invalid') : getErrorMessage(error) });
      },
    });
  });

  return (
    <OnboardingFrame step="email">
      <Text variant="caption">{t('email.message')}</Text>
      <ControlledField
        control={control}
        name="email"
        label={t('email.label')}
        icon="email-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submitEmail()}
      />
      <Button label={t('email.submit')} isLoading={requestCode.isPending} onPress={submitEmail} />
    </OnboardingFrame>
  );
}
