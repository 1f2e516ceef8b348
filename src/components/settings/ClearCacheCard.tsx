import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useClearCache } from '../../hooks/settings/useClearCache';
import { Card } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { EraserIcon } from '../ui/icons';
import { Touchable } from '../ui/Touchable';
import { ListRow } from '../ui/ListRow';

export function ClearCacheCard(): ReactNode {
  const { t } = useTranslation();
  const { savedBeerCount, viewedBeerCount, canClear, clearCache } =
    useClearCache();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card>
      <Touchable disabled={!canClear} onPress={() => setIsConfirming(true)}>
        <ListRow
          icon={EraserIcon}
          title={t('settings.clearCache')}
          caption={
            canClear
              ? t('settings.savedBeers', {
                  count: savedBeerCount,
                  viewedBeerCount,
                })
              : t('settings.clearBlocked')
          }
        />
      </Touchable>
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.clearTitle')}
          message={t('settings.clearMessage')}
          confirmLabel={t('settings.clearConfirm')}
          onConfirm={clearCache}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
