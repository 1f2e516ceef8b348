import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { suggestValues } from '../../domain/userData/knownValues';
import { useScreenLayout } from '../../hooks/ui/useScreenLayout';
import { useFormField } from '../../hooks/userData/useFormField';
import { useKnownBreweries } from '../../hooks/userData/useKnownValues';
import { RADIUS, SPACING } from '../../theme/tokens';
import { LabelArtPanel } from '../beer/LabelArt';
import { CustomBeerField } from './CustomBeerField';
import { SuggestionChips } from './SuggestionChips';

/** The height of two fields and their gap. */
const ART_HEIGHT = 124;
const ART_WIDTH = { default: 96, narrow: 72 };

type Props = { focusesName: boolean };

/** The name and the brewery, beside the label art that they determine. */
export function IdentityFields({ focusesName }: Props): ReactNode {
  const { t } = useTranslation();
  const { isVeryNarrow } = useScreenLayout();
  const name = useFormField('name');
  const brewery = useFormField('breweryName');
  const breweries = useKnownBreweries();
  return (
    <>
      <View style={styles.row}>
        <LabelArtPanel
          name={name.value}
          breweryName={brewery.value.trim() || null}
          width={ART_WIDTH[isVeryNarrow ? 'narrow' : 'default']}
          height={ART_HEIGHT}
          radius={RADIUS.field}
        />
        <View style={styles.fields}>
          <CustomBeerField
            name="name"
            nextName="breweryName"
            label={t('customBeer.name')}
            autoFocus={focusesName}
          />
          <CustomBeerField
            name="breweryName"
            nextName="style"
            label={t('beer.brewery')}
            // Typing replaces the brewery kept from the previous beer.
            selectTextOnFocus
          />
        </View>
      </View>
      <SuggestionChips
        suggestions={suggestValues(breweries, brewery.value)}
        text={brewery.value}
        onSelect={brewery.onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  fields: { flex: 1, gap: SPACING.sm },
});
