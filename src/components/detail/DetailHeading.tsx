import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BeerSummary } from '../../domain/catalog/beer';
import { useFieldAccessibility } from '../../hooks/ui/useFieldAccessibility';
import { useOpenScreen } from '../../hooks/ui/useOpenScreen';
import { MISSING_VALUE } from '../../i18n/formatters';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Chip, ChipRow } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { ChevronRightIcon } from '../ui/icons';

type HeadingProps = {
  name: string;
  subtitle: string | null;
  children?: ReactNode;
};

export function DetailHeading({
  name,
  subtitle,
  children,
}: HeadingProps): ReactNode {
  return (
    <View>
      <AppText role="heading" variant="screenTitle">
        {name}
      </AppText>
      {subtitle !== null && (
        <AppText color="onSurfaceVariant">{subtitle}</AppText>
      )}
      {children}
    </View>
  );
}

/** The brewery and the style, each of which opens its filtered list. */
export function DetailLinks({ beer }: { beer: BeerSummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.links}>
      <ChipRow>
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
      </ChipRow>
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
  links: { marginTop: SPACING.sm, marginBottom: -SPACING.xs },
  plainField: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.sm,
  },
});
