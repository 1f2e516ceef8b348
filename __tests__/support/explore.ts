import { launchApp } from './launchApp';
import { openTab } from './userActions';

/** Applies `catalogChanges` once the Catalog has loaded, then opens Explore. */
export async function launchExplore(catalogChanges = {}) {
  const app = await launchApp();
  Object.assign(app.catalog, catalogChanges);
  await openTab('Explore');
  return app;
}
