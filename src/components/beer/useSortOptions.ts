import { useTranslation } from 'react-i18next';

import type { IconComponent } from '../ui/Icon';
import {
  ArrowDownAZIcon,
  ClockIcon,
  FactoryIcon,
  FlameIcon,
  HourglassIcon,
  StarIcon,
} from '../ui/icons';
import type { Option } from '../ui/OptionList';

const SORT_ICONS = {
  recentlyAdded: ClockIcon,
  drinkFirst: HourglassIcon,
  name: ArrowDownAZIcon,
  brewery: FactoryIcon,
  bestRated: StarIcon,
  strongest: FlameIcon,
} satisfies Record<string, IconComponent>;

/** The title and icon of each of `sorts`, for a `SortButton`. */
export function useSortOptions<Sort extends keyof typeof SORT_ICONS>(
  sorts: readonly Sort[],
): Option<Sort>[] {
  const { t } = useTranslation();
  const getTitle = (sort: keyof typeof SORT_ICONS) => t(`sort.${sort}`);
  return sorts.map(sort => ({
    value: sort,
    title: getTitle(sort),
    icon: SORT_ICONS[sort],
  }));
}
