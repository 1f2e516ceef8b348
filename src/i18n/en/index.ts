import { catalog } from './catalog';
import { general } from './general';
import { styleGuide } from './styleGuide';
import { userData } from './userData';

export const en = { ...general, ...catalog, ...userData, styleGuide };
