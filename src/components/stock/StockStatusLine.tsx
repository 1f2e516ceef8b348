import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StockEntry } from '../../domain/userData/stock';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

/** "On tap · Jan 9": the status and the date of the last change. */
export function StockStatusLine({ entry }: { entry: StockEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const styles = useStyles();
  // No-break spaces make a long line wrap before the date, never inside it.
  const date = formatShortDate(entry.updatedAt).replaceAll(' ', '\u00a0');
  return (
    <View style={styles.line}>
      <View style={[styles.dot, styles[entry.status]]} />
      <AppText variant="caption" color="onSurfaceVariant" style={styles.text}>
        {`${t(`stock.status.${entry.status}`)} · ${date}`}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.full },
  on_tap: { backgroundColor: colors.tertiary },
  empty: { backgroundColor: colors.outline },
  text: { flexShrink: 1 },
}));
