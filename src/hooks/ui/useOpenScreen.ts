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
  openNoteForm: (beer: BeerSummary) => void;
  openMyBeers: () => void;
};

export function useOpenScreen(): ScreenOpeners {
  const navigation = useNavigation<RootNavigation>();
  return useMemo(() => {
    // The first tap takes the focus away, so a double tap opens one screen.
    const push: RootNavigation['push'] = (...route) => {
      if (navigation.isFocused()) navigation.push(...route);
    };
    return {
      openBeer: beer => push('BeerDetail', { beer }),
      openFilteredList: filter => push('FilteredList', filter),
      openCustomBeerForm: (options = {}) => push('CustomBeerForm', options),
      openNoteForm: beer => push('NoteForm', { beer }),
      openMyBeers: () => push('MyBeers'),
    };
  }, [navigation]);
}
