import { MIN_CARD_WIDTH } from '../constants/layout';
import { SPACING } from '../theme/tokens';
import { useScreenLayout } from './useScreenLayout';

export const GRID_GAP = SPACING.md;

type GridLayout = { columnCount: number; cardWidth: number };

/** Two columns on a phone, one with large text, and more on wide screens. */
export function useGridLayout(): GridLayout {
  const { width, isLargeText } = useScreenLayout();
  const gridWidth = width - 2 * SPACING.gutter + GRID_GAP;
  const fittingCount = Math.max(
    2,
    Math.floor(gridWidth / (MIN_CARD_WIDTH + GRID_GAP)),
  );
  const columnCount = isLargeText ? Math.floor(fittingCount / 2) : fittingCount;
  return { columnCount, cardWidth: gridWidth / columnCount - GRID_GAP };
}
