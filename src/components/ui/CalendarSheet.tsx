import { type JSXElementConstructor, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '../../domain/calendarDate';
import type { InlineCalendarProps } from '../../platform/types';
import { useColors, useThemeName } from '../../theme/themeContext';
import { SPACING } from '../../theme/tokens';
import { BottomSheet } from './BottomSheet';

type Props = {
  title: string;
  Calendar: JSXElementConstructor<InlineCalendarProps>;
  initialValue: CalendarDate;
  maximumDate?: CalendarDate;
  onConfirm: (value: CalendarDate) => void;
  onClosed: () => void;
};

export function CalendarSheet({
  title,
  Calendar,
  initialValue,
  maximumDate,
  onConfirm,
  onClosed,
}: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const themeName = useThemeName();
  const colors = useColors();
  const [value, setValue] = useState(initialValue);
  return (
    <BottomSheet
      title={title}
      confirmButton={{
        label: t('dateField.confirm'),
        onPress: () => onConfirm(value),
      }}
      onClosed={onClosed}
    >
      <View style={styles.calendar}>
        <Calendar
          value={value}
          maximumDate={maximumDate}
          locale={i18n.language}
          themeName={themeName}
          accentColor={colors.primary}
          onChange={setValue}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  calendar: { alignItems: 'center', paddingTop: SPACING.sm },
});
