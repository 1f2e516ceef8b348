import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type StyleProp, View, type ViewStyle } from 'react-native';

import { useDependencies } from '../../context/appContext';
import {
  type CalendarDate,
  getCurrentCalendarDate,
} from '../../domain/calendarDate';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { createThemedStyles } from '../../theme/themeContext';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/tokens';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { CalendarSheet } from './CalendarSheet';
import { Icon } from './Icon';
import { CalendarIcon, XIcon } from './icons';
import { RoundButton } from './RoundButton';
import { Touchable } from './Touchable';

/** The height of Paper's TextInput, so that the two align in a row. */
const FIELD_HEIGHT = 56;

type Props = {
  label: string;
  value: CalendarDate | null;
  maximumDate?: CalendarDate;
  /** Receives null when the user clears the field. */
  onChange: (value: CalendarDate | null) => void;
  style?: StyleProp<ViewStyle>;
};

/** A field that opens the platform's date picker. */
export function DateField({
  label,
  value,
  maximumDate,
  onChange,
  style,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { datePicker } = useDependencies();
  const { formatCalendarDate } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const valueText = value && formatCalendarDate(value);
  const preferredDate = value ?? getCurrentCalendarDate();
  const initialValue =
    maximumDate && preferredDate > maximumDate ? maximumDate : preferredDate;

  async function openPicker(): Promise<void> {
    Keyboard.dismiss();
    if (datePicker.kind === 'inline') return setIsSheetOpen(true);
    const pickedDate = await datePicker.openDialog({
      value: initialValue,
      maximumDate,
      confirmLabel: t('dateField.confirm'),
      cancelLabel: t('common.cancel'),
    });
    if (pickedDate) onChange(pickedDate);
  }

  return (
    <View style={[styles.frame, style]}>
      <Touchable
        aria-label={`${label}, ${valueText ?? t('dateField.noDate')}`}
        onPress={() => void openPicker()}
        style={[styles.button, !valueText && styles.emptyButton]}
      >
        <View style={styles.texts}>
          <AppText
            variant={valueText ? 'caption' : 'body'}
            color="onSurfaceVariant"
            maxFontSizeMultiplier={MAX_FONT_SCALE.control}
          >
            {label}
          </AppText>
          {valueText && (
            <AppText maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
              {valueText}
            </AppText>
          )}
        </View>
        {!valueText && <Icon icon={CalendarIcon} />}
      </Touchable>
      {valueText && (
        <RoundButton
          tone="plain"
          icon={XIcon}
          label={t('dateField.clear', { label })}
          onPress={() => onChange(null)}
        />
      )}
      {isSheetOpen && datePicker.kind === 'inline' && (
        <CalendarSheet
          title={label}
          Calendar={datePicker.Calendar}
          initialValue={initialValue}
          maximumDate={maximumDate}
          onConfirm={onChange}
          onClosed={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.field,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: FIELD_HEIGHT,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.lg,
  },
  emptyButton: { gap: SPACING.xs, paddingRight: SPACING.md },
  // The padding aligns the baseline with that of Paper's TextInput.
  texts: { flex: 1, paddingTop: SPACING.xs },
}));
