import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  findKnownValue,
  type KnownValue,
} from '../../domain/userData/knownValues';
import { SPACING } from '../../theme/tokens';
import { Chip, ScrollingChipRow } from '../ui/Chip';

type Props = {
  suggestions: readonly KnownValue[];
  /** The field's text, whose suggestion is shown filled. */
  text: string;
  onSelect: (name: string) => void;
};

export function SuggestionChips({
  suggestions,
  text,
  onSelect,
}: Props): ReactNode {
  if (suggestions.length === 0) return null;
  const selectedValue = findKnownValue(suggestions, text);
  return (
    <View style={styles.row}>
      <ScrollingChipRow>
        {suggestions.map(value => (
          <Chip
            key={value.key}
            label={value.name}
            isFilled={value === selectedValue}
            onPress={() => onSelect(value.name)}
          />
        ))}
      </ScrollingChipRow>
    </View>
  );
}

// A chip's target is taller than the chip, which already spaces the row.
const styles = StyleSheet.create({ row: { marginVertical: -SPACING.xs } });
