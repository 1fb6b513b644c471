import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { Platform, useColorScheme, useWindowDimensions } from 'react-native';

import { darkTheme, lightTheme, spacing } from '@/constants/theme';
import { toCalendarDate } from '@/domain/dates';

import type { DatePickerProps } from './deviceViews';

export function DeviceDatePicker({ value, onSelect, onDismiss }: DatePickerProps) {
  const { colors } = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const { width } = useWindowDimensions();
  const isInline = Platform.OS === 'ios';

  function selectDate(date: Date): void {
    // The inline calendar also reports each turn of its month and year wheels, so it stays open.
    if (!isInline) onDismiss();
    onSelect(toCalendarDate(date));
  }

  return (
    <DateTimePicker
      mode="date"
      display={isInline ? 'inline' : 'default'}
      accentColor={colors.link}
      value={parseISO(value)}
      onValueChange={(_event, date) => selectDate(date)}
      onDismiss={onDismiss}
      // The calendar sets its own width, which exceeds a card's content on most iPhones.
      style={{ alignSelf: 'center', maxWidth: width - 2 * spacing.lg }}
    />
  );
}
