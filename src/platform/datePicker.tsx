import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import {
  type CalendarDate,
  toCalendarDate,
  toLocalDate,
} from '../domain/calendarDate';
import type {
  DateDialogOptions,
  DatePicker,
  InlineCalendarProps,
} from './types';

/** The dialog has the activity's theme, and the system's month names. */
function openAndroidDialog({
  value,
  maximumDate,
  confirmLabel,
  cancelLabel,
}: DateDialogOptions): Promise<CalendarDate | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      value: toLocalDate(value),
      maximumDate: maximumDate ? toLocalDate(maximumDate) : undefined,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, date) => resolve(toCalendarDate(date)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

function IosCalendar({
  value,
  maximumDate,
  locale,
  themeName,
  accentColor,
  onChange,
}: InlineCalendarProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={toLocalDate(value)}
      maximumDate={maximumDate ? toLocalDate(maximumDate) : undefined}
      locale={locale}
      themeVariant={themeName}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(toCalendarDate(date))}
    />
  );
}

export const datePicker: DatePicker =
  Platform.OS === 'android'
    ? { kind: 'dialog', openDialog: openAndroidDialog }
    : { kind: 'inline', Calendar: IosCalendar };
