import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';

import { App } from '../App';
import { emulateFontScale } from './browserFontScale';
import { createDevDependencies } from './devDependencies';
import { parsePreviewOptions } from './previewOptions';

// `location` is undefined on a phone, which therefore uses the default options.
const options = parsePreviewOptions(globalThis.location?.search ?? '');
const dependencies = createDevDependencies(options);
if (options.fontScale) emulateFontScale(options.fontScale);

function DevApp(): ReactNode {
  // The phone app links these fonts natively.
  const [areFontsLoaded] = useFonts({
    'Fraunces-SemiBold': require('../assets/fonts/Fraunces-SemiBold.ttf'),
    'Figtree-Regular': require('../assets/fonts/Figtree-Regular.ttf'),
    'Figtree-SemiBold': require('../assets/fonts/Figtree-SemiBold.ttf'),
  });
  return areFontsLoaded && <App dependencies={dependencies} />;
}

registerRootComponent(DevApp);
