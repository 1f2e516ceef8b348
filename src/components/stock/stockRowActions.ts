import type { StockEntry } from '../../domain/userData/stock';
import type { StockRowAction } from '../../hooks/userData/useStockRowActions';
import type { Tone } from '../../theme/tones';
import type { IconComponent } from '../ui/Icon';
import { CircleSlashIcon, RotateCwIcon, TrashIcon } from '../ui/icons';

type RowAction = {
  name: StockRowAction;
  icon: IconComponent;
  tone: Tone;
};

const ROW_ACTIONS: RowAction[] = [
  { name: 'markEmpty', icon: CircleSlashIcon, tone: 'neutralHigh' },
  { name: 'refill', icon: RotateCwIcon, tone: 'tertiary' },
  { name: 'remove', icon: TrashIcon, tone: 'error' },
];

/** Offered by the swipe, by the overflow menu and to screen readers. */
export function getRowActions(entry: StockEntry): RowAction[] {
  return ROW_ACTIONS.filter(
    ({ name }) => name !== 'markEmpty' || entry.status === 'on_tap',
  );
}
