import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionRow, Sheet } from '@/components/base';
import { useFeedback, useSettings } from '@/hooks';
import { LANGUAGES } from '@/i18n/languages';
import { createStyles } from '@/styles';

export function LanguageSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }) {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { settings, updateSettings } = useSettings();
  const { showError } = useFeedback();
  return (
    <Sheet isVisible={isVisible} title={t('language')} onClose={onClose}>
      <View role="radiogroup" accessibilityLabel={t('language')} style={styles.options}>
        {[null, ...LANGUAGES].map((language) => (
          <OptionRow
            key={language}
            title={t(`languages.${language ?? 'device'}`)}
            isSelected={settings.language === language}
            onPress={() => void updateSettings({ language }).then(onClose, showError)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({ options: { gap: spacing.sm } }));
