import type { ReactNode } from 'react';

import type { InlineCalendarProps } from '../src/platform/types';
import { RADIUS, SPACING } from '../src/theme/tokens';
import { TEXT_STYLES } from '../src/theme/typography';

/** Stands in for the system's calendar, with the browser's date input. */
export function BrowserCalendar({
  value,
  maximumDate = '9999-12-31',
  themeName,
  accentColor,
  onChange,
}: InlineCalendarProps): ReactNode {
  return (
    <input
      required
      type="date"
      aria-label="Calendar"
      defaultValue={value}
      max={maximumDate}
      onChange={({ target }) => {
        if (target.validity.valid) onChange(target.value);
      }}
      style={{
        padding: SPACING.lg,
        border: `1px solid ${accentColor}`,
        borderRadius: RADIUS.field,
        background: 'none',
        colorScheme: themeName,
        fontFamily: TEXT_STYLES.body.fontFamily,
        fontSize: TEXT_STYLES.body.fontSize,
      }}
    />
  );
}
