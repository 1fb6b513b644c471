import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { fonts, radius, sizes, spacing } from '@/constants/theme';
import { calendarDateSchema } from '@/domain/record';
import { useTheme } from '@/hooks/useTheme';
import type { DatePickerProps } from '@/services/views/deviceViews';

export function BrowserDatePicker({ value, onSelect, onDismiss }: DatePickerProps) {
  const { colors, isDark } = useTheme();
  const [date, setDate] = useState(value);
  return (
    <Row canWrap>
      <input
        type="date"
        autoFocus
        aria-label="Calendar"
        value={date}
        onChange={(event) => setDate(event.target.value)}
        style={{
          flex: 1,
          height: sizes.touchTarget,
          padding: `${spacing.xs}px ${spacing.md}px`,
          border: `1px solid ${colors.inputBorder}`,
          borderRadius: radius.control,
          background: colors.inputBackground,
          font: `16px ${fonts.regular}`,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
      <Button
        label="Set date"
        variant="secondary"
        isDisabled={!calendarDateSchema.safeParse(date).success}
        onPress={() => {
          onDismiss();
          onSelect(date);
        }}
      />
    </Row>
  );
}
