import { type ReactNode, useEffect, useState } from 'react';

import { createAppStores, loadAppStores } from '../stores/appStores';
import { watchUnreadableData } from '../stores/transfer/watchUnreadableData';
import { AppContext } from './appContext';
import type { AppDependencies } from './AppDependencies';

type Props = { dependencies: AppDependencies; children: ReactNode };

/** Renders nothing until storage is read, so no default is ever shown. */
export function StoresProvider({ dependencies, children }: Props): ReactNode {
  const [value] = useState(() => ({
    dependencies,
    stores: createAppStores(dependencies),
  }));
  const [isLoaded, setIsLoaded] = useState(false);
  const { stores } = value;
  const { networkMonitor, systemUi } = dependencies;

  useEffect(
    () =>
      networkMonitor.subscribe(isOffline =>
        stores.networkStore.setState({ isOffline }),
      ),
    [networkMonitor, stores],
  );

  useEffect(() => watchUnreadableData(stores), [stores]);

  useEffect(() => {
    void loadAppStores(stores).then(() => setIsLoaded(true));
  }, [stores]);

  useEffect(() => {
    if (isLoaded) systemUi.hideLaunchScreen();
  }, [isLoaded, systemUi]);

  return isLoaded && <AppContext value={value}>{children}</AppContext>;
}
