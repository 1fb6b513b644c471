import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { Platform, useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from '@/constants/theme';
import { toCalendarDate } from '@/domain/dates';

import type { DatePickerProps } from './deviceViews';

export function DeviceDatePicker({ value, onSelect, onDismiss }: DatePickerProps) {
  const { colors } = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      accentColor={colors.link}
      value={parseISO(value)}
      onValueChange={(_event, date) => onSelect(toCalendarDate(date))}
      onDismiss={onDismiss}
    />
  );
}
