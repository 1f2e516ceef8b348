import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import {
  useFormField,
  useReturnKeyProps,
} from '../../hooks/userData/useFormField';
import { useQuantityStepButtons } from '../../hooks/userData/useQuantityStepButtons';
import {
  createThemedStyles,
  useSelectionColors,
} from '../../theme/themeContext';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { FieldError } from '../ui/FieldError';
import { Stepper } from '../ui/Stepper';

/** A stepper for a small quantity, whose value can be typed for a large one. */
export function QuantityField(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ref, value, onChange, errorMessage } = useFormField('quantity');
  const stepButtons = useQuantityStepButtons(value, onChange);
  const label = t('customBeer.quantity');
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <AppText aria-hidden variant="title" style={styles.label}>
          {label}
        </AppText>
        <Stepper {...stepButtons}>
          <TextInput
            ref={ref}
            aria-label={label}
            value={value}
            onChangeText={onChange}
            inputMode="numeric"
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_FONT_SCALE.control}
            style={[styles.input, errorMessage !== undefined && styles.invalid]}
            {...useSelectionColors()}
            {...useReturnKeyProps('location')}
          />
        </Stepper>
      </View>
      {errorMessage && <FieldError message={errorMessage} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
  input: {
    width: TOUCH_TARGET + SPACING.sm,
    height: TOUCH_TARGET,
    padding: 0,
    fontFamily: TEXT_STYLES.itemTitle.fontFamily,
    fontSize: TEXT_STYLES.itemTitle.fontSize,
    textAlign: 'center',
    color: colors.onSurface,
    backgroundColor: colors.segmentIndicator,
    borderRadius: RADIUS.tile,
    // Insets the field in the stepper, and keeps the 48 dp target.
    borderWidth: SPACING.xs,
    borderColor: colors.surfaceContainer,
  },
  invalid: {
    color: colors.onErrorContainer,
    backgroundColor: colors.errorContainer,
  },
}));
