import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import {
  createThemedStyles,
  useColors,
  useSelectionColors,
} from '../../theme/themeContext';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../../theme/typography';
import { Icon } from './Icon';
import { SearchIcon, XIcon } from './icons';
import { RoundButton } from './RoundButton';

const MAX_SEARCH_LENGTH = 60;

type Props = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
};

export function SearchField({
  label,
  value,
  onChangeText,
  onFocus,
}: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const selectionColors = useSelectionColors();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        {...selectionColors}
        value={value}
        onChangeText={onChangeText}
        onFocus={onFocus}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE.control}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, value !== '' && styles.filledInput]}
      />
      <View style={styles.searchIcon}>
        <Icon icon={SearchIcon} color="onSurfaceVariant" />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <RoundButton
            icon={XIcon}
            label={t('common.clearText')}
            tone="plain"
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { justifyContent: 'center' },
  input: {
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    minHeight: TOUCH_TARGET,
    paddingLeft: TOUCH_TARGET,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.full,
    color: colors.onSurface,
    backgroundColor: colors.surfaceContainer,
  },
  filledInput: { paddingRight: TOUCH_TARGET },
  searchIcon: { position: 'absolute', left: SPACING.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
}));
