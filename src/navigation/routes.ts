import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { BeerSummary } from '../domain/catalog/beer';
import type { CustomBeerFormOptions } from '../domain/userData/customBeerForm';
import type { MyBeersSegment } from '../domain/userData/myBeers';
import type { StockEntry, StockStatus } from '../domain/userData/stock';

export type TabRoutes = {
  Catalog: undefined;
  Explore: undefined;
  Stock: { filter: StockStatus; newBeerId?: string } | undefined;
  Settings: undefined;
};

export type RootRoutes = {
  AgeNotice: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** The list's own record, which the cache may already have evicted. */
  BeerDetail: { beer: BeerSummary };
  /** `value` is the style name, brewery id or ingredient name. */
  FilteredList: {
    type: 'style' | 'brewery' | 'ingredient';
    value: string;
    name: string;
  };
  MyBeers: { segment?: MyBeersSegment; searchText?: string } | undefined;
  CustomBeerForm: CustomBeerFormOptions;
  CellarForm: { beer: BeerSummary; entry: StockEntry };
  NoteForm: { beer: BeerSummary };
  /** Both show the state of `importStore`. */
  Import: undefined;
  ImportProblems: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> =
  NativeStackScreenProps<RootRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = BottomTabScreenProps<
  TabRoutes,
  Name
>;
