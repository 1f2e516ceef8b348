import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '../beer/StateView';
import { AppButton } from '../ui/AppButton';
import { HeaderlessScreen } from '../ui/HeaderlessScreen';
import { TrashIcon } from '../ui/icons';

export function DeletedBeerState({
  onBack,
}: {
  onBack: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <HeaderlessScreen>
      <StateView
        glassShape="tulip"
        icon={TrashIcon}
        title={t('customBeer.deleted')}
      >
        <AppButton label={t('common.back')} onPress={onBack} />
      </StateView>
    </HeaderlessScreen>
  );
}
