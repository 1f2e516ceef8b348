import {
  createContext,
  type ReactNode,
  type RefObject,
  useCallback,
  useContext,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { StockEntry } from '../../domain/userData/stock';
import type { StockRowAction } from '../../hooks/userData/useStockRowActions';
import { useColors } from '../../theme/themeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { TONES } from '../../theme/tones';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { getRowActions } from './stockRowActions';

const ACTION_WIDTH = 72;

type SwipeableRef = RefObject<SwipeableMethods | null>;

const CloseOtherRowContext = createContext<
  ((row: SwipeableRef) => void) | null
>(null);

/** Of the `SwipeActions` inside it, only one is open at a time. */
export function SwipeGroup({ children }: { children: ReactNode }): ReactNode {
  const lastSwipedRow = useRef<SwipeableRef>(null);
  const closeOtherRow = useCallback((row: SwipeableRef) => {
    if (lastSwipedRow.current !== row) lastSwipedRow.current?.current?.close();
    lastSwipedRow.current = row;
  }, []);
  return (
    <CloseOtherRowContext value={closeOtherRow}>
      {children}
    </CloseOtherRowContext>
  );
}

type Props = {
  entry: StockEntry;
  onAction: (action: StockRowAction) => void;
  children: (isSwiped: boolean) => ReactNode;
};

export function SwipeActions({ entry, onAction, children }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  // A closed row mounts no buttons: they cost time, and a screen reader would
  // find them behind the row.
  const [isRevealed, setIsRevealed] = useState(false);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const closeOtherRow = useContext(CloseOtherRowContext);
  const actions = getRowActions(entry);

  function revealActions(): void {
    closeOtherRow?.(swipeableRef);
    setIsRevealed(true);
  }

  function renderActions(swipeable: SwipeableMethods): ReactNode {
    const width = actions.length * (ACTION_WIDTH + SPACING.sm);
    return (
      <View style={[styles.actions, { width }]}>
        {isRevealed &&
          actions.map(({ name, icon, tone }) => (
            <Touchable
              key={name}
              isSingleAction
              onPress={() => {
                swipeable.close();
                onAction(name);
              }}
              style={[
                styles.action,
                { backgroundColor: colors[TONES[tone].background] },
              ]}
            >
              <Icon icon={icon} color={TONES[tone].foreground} />
              <AppText
                variant="label"
                color={TONES[tone].foreground}
                allowFontScaling={false}
                style={styles.label}
              >
                {t(`stock.${name}`)}
              </AppText>
            </Touchable>
          ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={(_progress, _translation, swipeable) =>
        renderActions(swipeable)
      }
      onSwipeableOpenStartDrag={revealActions}
      onSwipeableClose={() => setIsRevealed(false)}
      overshootRight={false}
      containerStyle={styles.container}
    >
      {children(isRevealed)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  // The row slides past the gutter, to the edge of the screen.
  container: { overflow: 'visible' },
  actions: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  label: { textAlign: 'center' },
});
