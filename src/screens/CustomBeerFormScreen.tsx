import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColorField } from '../components/customBeer/ColorField';
import { CustomBeerField } from '../components/customBeer/CustomBeerField';
import { CustomBeerPreview } from '../components/customBeer/CustomBeerPreview';
import { FormScreen } from '../components/ui/FormScreen';
import { StyleSuggestions } from '../components/customBeer/StyleSuggestions';
import { useCustomBeerForm } from '../hooks/userData/useCustomBeerForm';
import { useScreenLayout } from '../hooks/ui/useScreenLayout';
import type { RootScreenProps } from '../navigation/routes';
import { SPACING } from '../theme/tokens';

export function CustomBeerFormScreen({
  navigation,
  route,
}: RootScreenProps<'CustomBeerForm'>): ReactNode {
  const { t } = useTranslation();
  const { isLargeText, isNarrow } = useScreenLayout();
  const { beer, name } = route.params;
  const { control, hasChanges, save } = useCustomBeerForm(beer, name);
  const numberFieldStyle = [
    styles.numberField,
    isNarrow && styles.halfWidthField,
    isLargeText && styles.fullWidthField,
  ];

  function showStock(): void {
    navigation.popTo('Tabs', { screen: 'Stock', params: { filter: 'on_tap' } });
  }

  return (
    <FormScreen
      title={t(beer ? 'customBeer.editTitle' : 'customBeer.addTitle')}
      saveLabel={t(beer ? 'customBeer.save' : 'customBeer.add')}
      hasChanges={hasChanges}
      onSave={save}
      onSaved={beer ? navigation.goBack : showStock}
    >
      <CustomBeerPreview control={control} />
      <CustomBeerField
        control={control}
        name="name"
        label={t('customBeer.name')}
      />
      <CustomBeerField
        control={control}
        name="breweryName"
        label={t('beer.brewery')}
      />
      <CustomBeerField control={control} name="style" label={t('beer.style')} />
      <StyleSuggestions control={control} />
      <View style={styles.numberFields}>
        <CustomBeerField
          control={control}
          name="abv"
          label={t('customBeer.abv')}
          inputMode="decimal"
          style={numberFieldStyle}
        />
        <CustomBeerField
          control={control}
          name="ibu"
          label={t('beer.ibu')}
          inputMode="numeric"
          style={numberFieldStyle}
        />
        {/* The stock actions change the quantity of a beer that exists. */}
        {!beer && (
          <CustomBeerField
            control={control}
            name="quantity"
            label={t('customBeer.quantity')}
            inputMode="numeric"
            selectTextOnFocus
            style={numberFieldStyle}
          />
        )}
      </View>
      <ColorField control={control} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  numberFields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  numberField: { flexGrow: 1, width: '28%' },
  halfWidthField: { width: '45%' },
  fullWidthField: { width: '100%' },
});
