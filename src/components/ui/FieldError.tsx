import type { ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { AppText } from './AppText';

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="caption" color="error">
      {message}
    </AppText>
  );
}
