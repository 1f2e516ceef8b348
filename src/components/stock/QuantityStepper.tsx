import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_QUANTITY } from '../../constants/userData';
import { getBeerTitle } from '../../domain/beerTitle';
import type { BeerSummary } from '../../domain/catalog/beer';
import { useStockActions } from '../../hooks/userData/useStockActions';
import { Stepper, StepperValue } from '../ui/Stepper';

type Props = { beer: BeerSummary; quantity: number };

/** Decrements and increments the quantity of the stock entry of `beer`. */
export function QuantityStepper({ beer, quantity }: Props): ReactNode {
  const { t } = useTranslation();
  const { decrementQuantity, incrementQuantity } = useStockActions();
  const name = getBeerTitle(beer);
  return (
    <Stepper
      decreaseButton={{
        label: t('stock.decrementBeer', { name }),
        disabled: quantity === 0,
        onPress: () => void decrementQuantity(beer.id),
      }}
      increaseButton={{
        label: t('stock.incrementBeer', { name }),
        disabled: quantity === MAX_QUANTITY,
        onPress: () => void incrementQuantity(beer.id),
      }}
    >
      <StepperValue>{quantity}</StepperValue>
    </Stepper>
  );
}
