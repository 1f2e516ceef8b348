import type { Translation } from '../types';
import { catalog } from './catalog';
import { general } from './general';
import { styleGuide } from './styleGuide';
import { userData } from './userData';

export const es: Translation = {
  ...general,
  ...catalog,
  ...userData,
  styleGuide,
};
