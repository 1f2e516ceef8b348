import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useToastExclusion } from '../../hooks/ui/useToastOffset';

/** A view that a new toast does not cover, such as a screen's main buttons. */
export function ToastExclusionZone(viewProps: ViewProps): ReactNode {
  return <View ref={useToastExclusion()} collapsable={false} {...viewProps} />;
}
