import { useEffect, useState } from 'react';

import { DURATION_MS } from '../../theme/tokens';

/**
 * True just after mount, while a touch is probably the second half of the
 * double tap that mounted the component.
 */
export function useIsDoubleTapWindow(): boolean {
  const [isOpen, setIsOpen] = useState(true);
  useEffect(() => {
    const timer = setTimeout(setIsOpen, DURATION_MS.doubleTap, false);
    return () => clearTimeout(timer);
  }, []);
  return isOpen;
}
