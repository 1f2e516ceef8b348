import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import type { TaskAction } from '../../stores/transfer/importStore';
import { StateView } from '../beer/StateView';
import { HourglassIcon } from '../ui/icons';
import { ImportLayout } from './ImportLayout';

type Props = { action: TaskAction; progress: number };

export function ImportProgress({ action, progress }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(`import.working.${action}`);
  const percent = Math.round(progress * 100);
  return (
    <ImportLayout>
      <StateView
        glassShape="mug"
        icon={HourglassIcon}
        title={title}
        message={t('import.percent', { percent })}
      >
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      </StateView>
    </ImportLayout>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: '70%',
    borderRadius: RADIUS.full,
    overflow: 'hidden',
    backgroundColor: colors.surfaceContainerHigh,
  },
  fill: { height: SPACING.sm, backgroundColor: colors.primary },
}));
