import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from './types';

const FEEDBACK_TYPES = {
  selection: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptics: Haptics = {
  playEffect: effect => trigger(FEEDBACK_TYPES[effect]),
};
