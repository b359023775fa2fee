import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, type Tone, tones, useHasLargeText, useTheme } from '@/styles';

import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  title?: string;
  icon?: IconName;
  tone?: Tone;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

/** A tinted note that is part of the page. For the result of an action, use `useFeedback`. */
export function Notice({
  message,
  title,
  icon = 'information-outline',
  tone = 'primary',
  action,
  style,
}: NoticeProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { tint, text } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[tint] }, style]}>
      {!hasLargeText && <Icon name={icon} size={20} color={text} />}
      <View style={styles.texts}>
        {title ? <Text variant="label">{title}</Text> : null}
        <Text variant="caption" color="text">
          {message}
        </Text>
        {action && <Button {...action} variant="outline" size="small" style={styles.action} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  notice: { flexDirection: 'row', gap: 10, padding: spacing.ms, borderRadius: radii.row },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm },
}));
