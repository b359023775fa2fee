import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { lightTheme } from '@/styles';

interface QrCodeProps {
  value: string;
  size?: number;
  accessibilityLabel: string;
}

/** Dark on white in both themes, since many scanners cannot read an inverted code. */
export function QrCode({ value, size = 160, accessibilityLabel }: QrCodeProps) {
  const { colors, radii, spacing } = lightTheme;
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={accessibilityLabel}
      style={{
        alignSelf: 'center',
        padding: spacing.ms,
        borderRadius: radii.row,
        backgroundColor: colors.surface,
      }}
    >
      <QRCode value={value} size={size} color={colors.deepGreen} backgroundColor={colors.surface} />
    </View>
  );
}
