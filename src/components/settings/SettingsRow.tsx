import type { ReactNode } from 'react';

import { AppText } from '../ui/AppText';
import type { IconComponent } from '../ui/Icon';
import { IconRow } from '../ui/IconRow';

type Props = { icon: IconComponent; title: string; caption: string };

export function SettingsRow({ icon, title, caption }: Props): ReactNode {
  return (
    <IconRow icon={icon}>
      <AppText>{title}</AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {caption}
      </AppText>
    </IconRow>
  );
}
