import { useColorScheme } from 'react-native';

import type { DateFieldProps } from '@/services';

export function BrowserDateField(props: DateFieldProps) {
  const { value, maximumDate, language, accessibilityLabel, onChange } = props;
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <input
      type="date"
      required
      value={value}
      max={maximumDate}
      lang={language}
      aria-label={accessibilityLabel}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        minHeight: 44,
        border: 'none',
        background: 'none',
        font: '16px system-ui',
        colorScheme,
      }}
    />
  );
}
