import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { GlassShape } from '../../domain/catalog/glassShape';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useScreenLayout } from '../../hooks/ui/useScreenLayout';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { BeerGlass } from './BeerGlass';
import { Icon, type IconComponent } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';

const ILLUSTRATION_SIZE = 168;
const GLASS_HEIGHT = 104;
const SMALL_GLASS_HEIGHT = 52;

type Props = {
  glassShape: GlassShape;
  icon: IconComponent;
  title: string;
  message?: string;
  /** Omits the illustration, for a state that follows other content. */
  isCompact?: boolean;
  /** The buttons that say what to do next. */
  children?: ReactNode;
};

/** A full-screen empty or error state. Place it inside a scrolling view. */
export function StateView({
  glassShape,
  icon,
  title,
  message,
  isCompact = false,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View style={styles.state}>
      {!isCompact && <Illustration glassShape={glassShape} icon={icon} />}
      <AppText role="heading" variant="sectionTitle" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="onSurfaceVariant" style={styles.text}>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

/** Small on a short screen, so that the buttons stay in view. */
function Illustration({
  glassShape,
  icon,
}: Pick<Props, 'glassShape' | 'icon'>): ReactNode {
  const styles = useStyles();
  const { isShort } = useScreenLayout();
  if (isShort) {
    return (
      <View style={styles.smallIllustration}>
        <BeerGlass shape={glassShape} srm={null} height={SMALL_GLASS_HEIGHT} />
        <Icon icon={icon} color="primary" />
      </View>
    );
  }
  return (
    <View style={styles.illustration}>
      <BeerGlass shape={glassShape} srm={null} height={GLASS_HEIGHT} />
      <View style={styles.icon}>
        <IconCircle icon={icon} tone="primary" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  illustration: {
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceContainer,
  },
  smallIllustration: { flexDirection: 'row', alignItems: 'flex-end' },
  icon: { position: 'absolute', right: 0, bottom: SPACING.xs },
  text: { textAlign: 'center' },
  actions: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: SPACING.md,
  },
}));
