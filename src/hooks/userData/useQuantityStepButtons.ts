import { useTranslation } from 'react-i18next';

import { MAX_QUANTITY, MIN_REFILL_QUANTITY } from '../../constants/userData';
import { parseQuantity } from '../../domain/userData/fieldParsers';
import { stepQuantityText } from '../../domain/userData/quantityText';

type QuantityStepButtons = Record<
  'decreaseButton' | 'increaseButton',
  { label: string; disabled: boolean; onPress: () => void }
>;

/** The props of the minus and plus buttons beside a quantity's text field. */
export function useQuantityStepButtons(
  text: string,
  onChangeText: (text: string) => void,
): QuantityStepButtons {
  const { t } = useTranslation();
  const quantity = parseQuantity(text);

  return {
    decreaseButton: {
      label: t('refill.decrease'),
      disabled: quantity === MIN_REFILL_QUANTITY,
      onPress: () => onChangeText(stepQuantityText(text, -1)),
    },
    increaseButton: {
      label: t('refill.increase'),
      disabled: quantity === MAX_QUANTITY,
      onPress: () => onChangeText(stepQuantityText(text, 1)),
    },
  };
}
