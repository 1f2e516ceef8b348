import { useStores } from '../../context/appContext';
import { indexMyBeers } from '../../domain/userData/myBeersSearch';

/** Returns the `onFocus` handler of a field that searches the user's beers. */
export function useSearchIndexer(): () => void {
  const { getUserBeers } = useStores().userBeerSelectors;
  return () => void indexMyBeers(getUserBeers());
}
