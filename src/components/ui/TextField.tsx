import type { ReactNode, Ref } from 'react';
import {
  type StyleProp,
  type TextInput as NativeTextInput,
  View,
  type ViewStyle,
} from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { createThemedStyles } from '../../theme/themeContext';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/tokens';
import { FieldError } from './FieldError';

export type TextFieldProps = Omit<
  TextInputProps,
  'label' | 'style' | 'error' | 'ref'
> & {
  ref?: Ref<NativeTextInput>;
  label: string;
  errorMessage?: string;
  style?: StyleProp<ViewStyle>;
};

/** A bordered field with its label inside and its error below. */
export function TextField({
  label,
  errorMessage,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const isInvalid = errorMessage !== undefined;
  return (
    <View style={[styles.field, style]}>
      <View style={[styles.frame, isInvalid && styles.invalidFrame]}>
        <TextInput
          label={label}
          aria-label={label}
          error={isInvalid}
          style={styles.input}
          underlineStyle={styles.underline}
          {...inputProps}
        />
      </View>
      {isInvalid && <FieldError message={errorMessage} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: SPACING.xs },
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.field,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.outline,
  },
  invalidFrame: { borderColor: colors.error },
  input: { backgroundColor: colors.background },
  underline: { display: 'none' },
}));
