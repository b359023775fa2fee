import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeAreaPicker } from '@/components/account/HomeAreaPicker';
import { Button } from '@/components/base';
import { OnboardingFrame } from '@/components/onboarding/OnboardingFrame';
import { ProfileStep } from '@/components/onboarding/ProfileStep';
import { useSession } from '@/hooks';
import { createStyles } from '@/styles';

/** The steps of onboarding that follow the first sign-in. */
export function AccountSetupScreen({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const { signOut } = useSession();
  const [step, setStep] = useState<'profile' | 'homeArea'>('profile');

  return (
    <OnboardingFrame step={step}>
      {step === 'profile' ? (
        <>
          <ProfileStep onDone={() => setStep('homeArea')} />
          <Button
            label={t('code.changeEmail')}
            variant="link"
            size="small"
            onPress={signOut}
            style={styles.link}
          />
        </>
      ) : (
        <>
          <HomeAreaPicker onSaved={onDone} />
          <Button
            label={t('homeArea.skip')}
            variant="link"
            size="small"
            onPress={onDone}
            style={styles.link}
          />
        </>
      )}
    </OnboardingFrame>
  );
}

const useStyles = createStyles(({ spacing }) => ({ link: { marginVertical: -spacing.sm } }));
