import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useIsDoubleTapWindow } from '../../hooks/ui/useIsDoubleTapWindow';

type Props = { label: string; onBack: () => void; children: ReactNode };

/** A native modal layer: it holds the focus and receives Android's Back. */
export function Overlay({ label, onBack, children }: Props): ReactNode {
  const isDoubleTapWindow = useIsDoubleTapWindow();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onBack}
    >
      {/* An Android modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        {children}
        {/* Absorbs a second tap, which could land on Confirm or Remove. */}
        {isDoubleTapWindow && (
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}
