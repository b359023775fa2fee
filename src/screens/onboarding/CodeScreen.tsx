import { useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, FieldError, Text } from '@/components/base';
import { CodeInput } from '@/components/onboarding/CodeInput';
import { OnboardingFrame } from '@/components/onboarding/OnboardingFrame';
import { useErrorMessage, useFeedback, useFormat, useNow } from '@/hooks';
import {
  useRequestCodeMutation,
  useVerifyCodeMutation,
} from '@/hooks/onboarding/useSignInMutations';
import type { SignInScreenProps } from '@/navigation/types';
import { useServices } from '@/services';
import { SIGN_IN_CODE_LENGTH } from '@/session/accountSchemas';
import { createStyles } from '@/styles';

const RESEND_DELAY_SECONDS = 45;

export function CodeScreen({ navigation, route }: SignInScreenProps<'Code'>) {
  const { email } = route.params;
  const { t } = useTranslation(['onboarding', 'common']);
  const styles = useStyles();
  const { clock } = useServices();
  const { formatDuration } = useFormat();
  const { showSuccess } = useFeedback();
  const getErrorMessage = useErrorMessage();
  const requestCode = useRequestCodeMutation();
  const verifyCode = useVerifyCodeMutation(email);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [sentAt, setSentAt] = useState(clock.now);
  const secondsLeft =
    RESEND_DELAY_SECONDS - Math.max(0, Math.floor((useNow(1000) - sentAt) / 1000));

  const onError = (error: unknown) => setErrorMessage(getErrorMessage(error));

  function submitCode() {
    if (verifyCode.isPending) return;
    const isComplete = code.length === SIGN_IN_CODE_LENGTH;
    setErrorMessage(isComplete ? undefined : t('code.incomplete'));
    if (isComplete) verifyCode.mutate(code, { onError });
  }

  function changeCode(nextCode: string) {
    setCode(nextCode);
    setErrorMessage(undefined);
  }

  function resendCode() {
    requestCode.mutate(email, {
      onError,
      onSuccess: () => {
        changeCode('');
        setSentAt(clock.now());
        showSuccess(t('code.resent'));
      },
    });
  }

  return (
    <OnboardingFrame step="code">
      <Text variant="caption">
        <Trans
          t={t}
          i18nKey="code.message"
          components={{ email: <EmailAddress email={email} /> }}
        />
      </Text>
      <CodeInput
        label={t('code.label')}
        value={code}
        isInvalid={errorMessage !== undefined}
        onChange={changeCode}
        onSubmit={submitCode}
      />
      <FieldError message={errorMessage} />
      <Button label={t('common:continue')} isLoading={verifyCode.isPending} onPress={submitCode} />
      <View style={styles.links}>
        <Button
          label={t('code.changeEmail')}
          variant="link"
          size="small"
          onPress={navigation.goBack}
        />
        {secondsLeft > 0 ? (
          <Text variant="caption">{t('code.resendIn', { time: formatDuration(secondsLeft) })}</Text>
        ) : (
          <Button
            label={t('code.resend')}
            variant="link"
            size="small"
            isLoading={requestCode.isPending}
            onPress={resendCode}
          />
        )}
      </View>
    </OnboardingFrame>
  );
}

/** A component, not an interpolated value, since `Trans` would parse markup in the address. */
function EmailAddress({ email }: { email: string }) {
  return <Text variant="captionStrong">{email}</Text>;
}

const useStyles = createStyles(({ spacing }) => ({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginVertical: -spacing.sm,
  },
}));
