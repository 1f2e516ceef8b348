import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ColorField } from '../components/customBeer/ColorField';
import { DuplicateSheet } from '../components/customBeer/DuplicateSheet';
import { IdentityFields } from '../components/customBeer/IdentityFields';
import { ModeControl, ModeFields } from '../components/customBeer/ModeFields';
import { StyleFields } from '../components/customBeer/StyleFields';
import { Badge } from '../components/ui/Badge';
import { FormScreen } from '../components/ui/FormScreen';
import { CheckIcon } from '../components/ui/icons';
import {
  type SavedBeer,
  useCustomBeerForm,
} from '../hooks/userData/useCustomBeerForm';
import type { RootScreenProps } from '../navigation/routes';

export function CustomBeerFormScreen({
  navigation,
  route,
}: RootScreenProps<'CustomBeerForm'>): ReactNode {
  const { t } = useTranslation();
  const { beer, template } = route.params;
  const {
    form,
    hasChanges,
    savedCount,
    duplicatePrompt,
    saveAndFinish,
    saveAndAddAnother,
  } = useCustomBeerForm(route.params);
  const isNewVintage = template !== undefined && savedCount === 0;
  const addTitle = t(
    isNewVintage ? 'customBeer.addVintage' : 'customBeer.addTitle',
  );

  function showSavedBeer({ beerId, mode }: SavedBeer): void {
    if (mode === 'edit') return navigation.goBack();
    if (mode === 'tasted') {
      return navigation.popTo('MyBeers', { segment: 'tasted' });
    }
    navigation.popTo('Tabs', {
      screen: 'Stock',
      params: { filter: 'on_tap', newBeerId: beerId },
    });
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={beer ? t('customBeer.editTitle') : addTitle}
        // The keyboard stays open between beers, and hides their toasts.
        titleAccessory={
          savedCount > 0 && (
            <Badge
              tone="tertiary"
              icon={CheckIcon}
              label={t('customBeer.savedCount', { count: savedCount })}
              style={styles.badge}
            />
          )
        }
        saveLabel={t(beer ? 'customBeer.save' : 'customBeer.add')}
        hasChanges={hasChanges}
        onSave={saveAndFinish}
        onSaved={showSavedBeer}
        continueButton={
          beer
            ? undefined
            : { label: t('customBeer.addAnother'), onSave: saveAndAddAnother }
        }
      >
        <ModeControl />
        <IdentityFields focusesName={!beer && !template} />
        <StyleFields focusesVintage={isNewVintage} />
        <ColorField />
        <ModeFields />
      </FormScreen>
      {duplicatePrompt && <DuplicateSheet {...duplicatePrompt} />}
    </FormProvider>
  );
}

const styles = StyleSheet.create({ badge: { alignSelf: 'center' } });
