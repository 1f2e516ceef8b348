import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { SearchField } from './SearchField';

type Props = ComponentProps<typeof SearchField> & { children: ReactNode };

/** A search field, followed by its sort or filter button. */
export function SearchRow({ children, ...fieldProps }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <SearchField {...fieldProps} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  field: { flex: 1 },
});
