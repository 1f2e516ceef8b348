import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { MIN_REFILL_QUANTITY } from '../../constants/userData';
import { getBeerTitle } from '../../domain/beerTitle';
import { parseQuantity } from '../../domain/userData/fieldParsers';
import { getEntrySummary, type StockEntry } from '../../domain/userData/stock';
import { useQuantityStepButtons } from '../../hooks/userData/useQuantityStepButtons';
import { useStockActions } from '../../hooks/userData/useStockActions';
import { useUserBeer } from '../../hooks/userData/useUserBeers';
import {
  createThemedStyles,
  useSelectionColors,
} from '../../theme/themeContext';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/tokens';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Chip, ChipRow } from '../ui/Chip';
import { MinusIcon, PlusIcon } from '../ui/icons';
import { RoundButton } from '../ui/RoundButton';
import { RefillHint } from './RefillHint';

const PACK_SIZES = [1, 4, 6, 12, 24];
const INPUT_SIZE = { width: 120, height: 72 };

type Props = { entry: StockEntry; onClosed: () => void };

export function RefillSheet({ entry, onClosed }: Props): ReactNode {
  const { t } = useTranslation();
  const selectionColors = useSelectionColors();
  const styles = useStyles();
  const { refillBeer } = useStockActions();
  const beer = useUserBeer(entry.beerId)?.beer ?? getEntrySummary(entry);
  // Kept from opening, so that the text stays the same while the sheet closes.
  const [currentQuantity] = useState(entry.quantity);
  const [text, setText] = useState(String(MIN_REFILL_QUANTITY));
  const quantity = parseQuantity(text);
  const { decreaseButton, increaseButton } = useQuantityStepButtons(
    text,
    setText,
  );

  function confirmRefill(): void {
    if (quantity !== null) void refillBeer(entry.beerId, quantity);
  }

  return (
    <BottomSheet
      title={t('stock.refillBeer', { name: getBeerTitle(beer) })}
      confirmButton={{
        label: t('common.confirm'),
        isDisabled: quantity === null,
        onPress: confirmRefill,
      }}
      onClosed={onClosed}
    >
      <AppText color="onSurfaceVariant">
        {currentQuantity > 0
          ? t('refill.question', { quantity: currentQuantity })
          : t('refill.questionWhenEmpty')}
      </AppText>
      <View style={styles.picker}>
        <View style={styles.stepper}>
          <RoundButton icon={MinusIcon} {...decreaseButton} />
          <TextInput
            aria-label={t('customBeer.quantity')}
            value={text}
            onChangeText={setText}
            inputMode="numeric"
            selectTextOnFocus
            {...selectionColors}
            maxFontSizeMultiplier={MAX_FONT_SCALE.largeHeading}
            style={[styles.input, quantity === null && styles.invalidInput]}
          />
          <RoundButton icon={PlusIcon} {...increaseButton} />
        </View>
        <ChipRow>
          {PACK_SIZES.map(size => (
            <Chip
              key={size}
              role="radio"
              aria-checked={size === quantity}
              isFilled={size === quantity}
              label={String(size)}
              onPress={() => setText(String(size))}
            />
          ))}
        </ChipRow>
        <RefillHint currentQuantity={currentQuantity} newQuantity={quantity} />
      </View>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  picker: { alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.xl },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl },
  input: {
    ...INPUT_SIZE,
    fontFamily: TEXT_STYLES.display.fontFamily,
    fontSize: TEXT_STYLES.display.fontSize,
    padding: 0,
    textAlign: 'center',
    color: colors.onSurface,
    borderRadius: RADIUS.tile,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.outline,
  },
  invalidInput: { borderColor: colors.error },
}));
