import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BeerSummary } from '../../domain/catalog/beer';
import { useFieldAccessibility } from '../../hooks/ui/useFieldAccessibility';
import { useOpenScreen } from '../../hooks/ui/useOpenScreen';
import { MISSING_VALUE } from '../../i18n/formatters';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Chip, ScrollingChipRow } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { ChevronRightIcon } from '../ui/icons';

type Props = { beer: BeerSummary; hasRecord: boolean };

/**
 * The brewery and the style, each of which opens its filtered list. They take
 * one line, whose height does not change when the record arrives.
 */
export function DetailLinks({ beer, hasRecord }: Props): ReactNode {
  const { t } = useTranslation();
  // Without a record, an absent brewery or style is unknown, not missing.
  const isKnown = hasRecord || (beer.breweryName ?? beer.style) !== null;
  if (!isKnown) return <View style={styles.links} />;
  return (
    <View style={styles.links}>
      <ScrollingChipRow>
        <FilterLink
          type="brewery"
          label={t('beer.brewery')}
          value={beer.breweryId}
          name={beer.breweryName}
        />
        <FilterLink
          type="style"
          label={t('beer.style')}
          value={beer.style}
          name={beer.style}
        />
      </ScrollingChipRow>
    </View>
  );
}

type FilterLinkProps = {
  type: 'brewery' | 'style';
  label: string;
  value: string | null;
  name: string | null;
};

function FilterLink({ type, label, value, name }: FilterLinkProps): ReactNode {
  const { openFilteredList } = useOpenScreen();
  const fieldProps = useFieldAccessibility(label, name);
  if (value === null || name === null) {
    return (
      <View {...fieldProps} style={styles.plainField}>
        <AppText variant="chip" color="onSurfaceVariant">
          {name ?? `${label} ${MISSING_VALUE}`}
        </AppText>
      </View>
    );
  }
  return (
    <Chip
      isFilled
      label={name}
      aria-label={fieldProps['aria-label']}
      trailing={<Icon icon={ChevronRightIcon} size="small" />}
      onPress={() => openFilteredList({ type, value, name })}
    />
  );
}

const styles = StyleSheet.create({
  links: {
    minHeight: TOUCH_TARGET,
    marginTop: SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  plainField: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingRight: SPACING.sm,
  },
});
