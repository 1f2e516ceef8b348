import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import type { BeerSummary } from '../../domain/catalog/beer';
import type { RootRoutes } from '../../navigation/routes';

type RootNavigation = NativeStackNavigationProp<RootRoutes>;

type ScreenOpeners = {
  openBeer: (beer: BeerSummary) => void;
  openFilteredList: (filter: RootRoutes['FilteredList']) => void;
  openCustomBeerForm: (options?: RootRoutes['CustomBeerForm']) => void;
  openCellarForm: (options: RootRoutes['CellarForm']) => void;
  openNoteForm: (beer: BeerSummary) => void;
  openMyBeers: () => void;
  openMyBeersSearch: (searchText: string) => void;
};

export function useOpenScreen(): ScreenOpeners {
  const navigation = useNavigation<RootNavigation>();
  return useMemo(() => {
    // The press guard accepts a repeat on one control. The first push removes
    // the focus, so the repeat opens no second screen.
    const pushScreen: RootNavigation['push'] = (...route) => {
      if (navigation.isFocused()) navigation.push(...route);
    };
    return {
      openBeer: beer => pushScreen('BeerDetail', { beer }),
      openFilteredList: filter => pushScreen('FilteredList', filter),
      openCustomBeerForm: (options = {}) =>
        pushScreen('CustomBeerForm', options),
      openCellarForm: options => pushScreen('CellarForm', options),
      openNoteForm: beer => pushScreen('NoteForm', { beer }),
      openMyBeers: () => pushScreen('MyBeers'),
      openMyBeersSearch: searchText => pushScreen('MyBeers', { searchText }),
    };
  }, [navigation]);
}
