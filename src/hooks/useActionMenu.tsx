import { useActionSheet } from '@expo/react-native-action-sheet';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/base/Icon';
import { useTheme } from '@/styles';

export interface MenuAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionMenu {
  title?: string;
  actions: readonly MenuAction[];
}

/** Returns a function that opens the platform's action sheet, with a Cancel entry added. */
export function useActionMenu(): (menu: ActionMenu) => void {
  const { showActionSheetWithOptions } = useActionSheet();
  const { t } = useTranslation();
  const { colors, isDark, radii, spacing, typography } = useTheme();
  const insets = useSafeAreaInsets();

  return ({ title, actions }) => {
    const entries = [
      ...actions,
      { label: t('cancel'), icon: 'close' as const, isDestructive: false },
    ];
    showActionSheetWithOptions(
      {
        title,
        options: entries.map((entry) => entry.label),
        icons: entries.map(({ icon, isDestructive }) => (
          <Icon key={icon} name={icon} color={isDestructive ? 'error' : 'primary'} />
        )),
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: entries.flatMap((entry, index) =>
          entry.isDestructive ? index : [],
        ),
        destructiveColor: colors.error,
        userInterfaceStyle: isDark ? 'dark' : 'light',
        useModal: true,
        textStyle: { ...typography.body, color: colors.text },
        titleTextStyle: { ...typography.subtitle, color: colors.heading },
        containerStyle: {
          paddingTop: spacing.sm,
          paddingBottom: insets.bottom + spacing.sm,
          borderTopLeftRadius: radii.hero,
          borderTopRightRadius: radii.hero,
          backgroundColor: colors.surface,
        },
      },
      (selectedIndex) => {
        if (selectedIndex !== undefined) actions[selectedIndex]?.onPress();
      },
    );
  };
}
