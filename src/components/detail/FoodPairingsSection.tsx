import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../ui/AppText';
import { GroupedCard } from '../ui/Card';
import { IconRow } from '../ui/IconRow';
import { UtensilsIcon } from '../ui/icons';
import { DetailSection } from './DetailSection';

type Props = { foodPairings: string[] };

export function FoodPairingsSection({ foodPairings }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <DetailSection title={t('detail.foodPairings')}>
      {foodPairings.length === 0 ? null : (
        <GroupedCard>
          {foodPairings.map((food, index) => (
            <IconRow key={index} icon={UtensilsIcon}>
              <AppText>{food}</AppText>
            </IconRow>
          ))}
        </GroupedCard>
      )}
    </DetailSection>
  );
}
