import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay, format, parseISO } from 'date-fns';
import { Platform } from 'react-native';

import { Button } from '@/components/base/Button';
import type { DateFieldProps } from '@/services';
import { useTheme } from '@/styles';

/** Both pickers work in the device's time zone, as do `parseISO` and `format`. */
export function DateField(props: DateFieldProps) {
  const { language, accessibilityLabel, onChange } = props;
  const { colors } = useTheme();
  const pickerOptions = {
    mode: 'date',
    value: parseISO(props.value),
    maximumDate: endOfDay(parseISO(props.maximumDate)),
    onValueChange: (_event: unknown, date: Date) => onChange(format(date, 'yyyy-MM-dd')),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerOptions}
        display="compact"
        locale={language}
        accentColor={colors.primary}
        accessibilityLabel={accessibilityLabel}
      />
    );
  }

  const dateText = pickerOptions.value.toLocaleDateString(language, { dateStyle: 'medium' });
  return (
    <Button
      label={dateText}
      accessibilityLabel={`${accessibilityLabel}, ${dateText}`}
      variant="secondary"
      size="small"
      onPress={() => DateTimePickerAndroid.open(pickerOptions)}
    />
  );
}
