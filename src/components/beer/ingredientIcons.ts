import type { IngredientKind } from '../../domain/catalog/beer';
import type { IconComponent } from '../ui/Icon';
import { DropletsIcon, HopIcon, MicroscopeIcon, WheatIcon } from '../ui/icons';

export const INGREDIENT_ICONS: Record<IngredientKind, IconComponent> = {
  malt: WheatIcon,
  hops: HopIcon,
  yeast: MicroscopeIcon,
  other: DropletsIcon,
};
