import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

type Props = { label: string; onBack: () => void; children: ReactNode };

/** A native modal layer: it holds the focus and receives Android's Back. */
export function Overlay({ label, onBack, children }: Props): ReactNode {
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
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
    </Modal>
  );
}
