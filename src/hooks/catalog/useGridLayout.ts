import {
  CARD_IMAGE_ASPECT_RATIO,
  MIN_CARD_WIDTH,
} from '../../constants/layout';
import { SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../ui/useScreenLayout';

export const GRID_GAP = SPACING.md;
const MIN_CARD_TEXT_HEIGHT = 96;

type GridLayout = {
  columnCount: number;
  cardWidth: number;
  /** The number of rows that fill the screen. */
  screenRowCount: number;
};

/** Two columns on a phone, one with large text, and more on wide screens. */
export function useGridLayout(): GridLayout {
  const { width, height, isLargeText } = useScreenLayout();
  const gridWidth = width - 2 * SPACING.gutter + GRID_GAP;
  const fittingCount = Math.max(
    2,
    Math.floor(gridWidth / (MIN_CARD_WIDTH + GRID_GAP)),
  );
  const columnCount = isLargeText ? Math.floor(fittingCount / 2) : fittingCount;
  const cardWidth = gridWidth / columnCount - GRID_GAP;
  const rowHeight =
    cardWidth / CARD_IMAGE_ASPECT_RATIO + MIN_CARD_TEXT_HEIGHT + GRID_GAP;
  return {
    columnCount,
    cardWidth,
    screenRowCount: Math.ceil(height / rowHeight),
  };
}
