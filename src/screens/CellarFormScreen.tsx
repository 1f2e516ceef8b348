import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CellarFields } from '../components/customBeer/CellarFields';
import { AppText } from '../components/ui/AppText';
import { FormScreen } from '../components/ui/FormScreen';
import { getBeerTitle } from '../domain/beerTitle';
import { useCellarForm } from '../hooks/userData/useCellarForm';
import type { RootScreenProps } from '../navigation/routes';

export function CellarFormScreen({
  navigation,
  route,
}: RootScreenProps<'CellarForm'>): ReactNode {
  const { t } = useTranslation();
  const { beer, entry } = route.params;
  const { form, saveFields } = useCellarForm(entry);
  return (
    <FormProvider {...form}>
      <FormScreen
        title={getBeerTitle(beer)}
        saveLabel={t('customBeer.save')}
        hasChanges={form.formState.isDirty}
        onSave={saveFields}
        onSaved={() => navigation.goBack()}
      >
        <AppText color="onSurfaceVariant">{t('cellar.prompt')}</AppText>
        <CellarFields />
      </FormScreen>
    </FormProvider>
  );
}
