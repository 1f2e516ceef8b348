import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { ChevronRightIcon } from './icons';
import { Touchable } from './Touchable';

type Props = {
  icon?: IconComponent;
  title: string;
  caption?: string;
  trailingIcon?: IconComponent;
};

/** A row of a grouped card: an icon, a title and a caption. */
export function ListRow({
  icon,
  title,
  caption,
  trailingIcon,
}: Props): ReactNode {
  return (
    <View style={styles.row}>
      {icon && <Icon icon={icon} color="primary" />}
      <View style={styles.lines}>
        <AppText>{title}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant">
            {caption}
          </AppText>
        )}
      </View>
      {trailingIcon && <Icon icon={trailingIcon} color="primary" />}
    </View>
  );
}

type ButtonProps = Omit<Props, 'trailingIcon'> & {
  onPress: () => void;
  isDisabled?: boolean;
};

export function ListRowButton({
  onPress,
  isDisabled,
  ...rowProps
}: ButtonProps): ReactNode {
  return (
    <Touchable disabled={isDisabled} onPress={onPress}>
      <ListRow trailingIcon={ChevronRightIcon} {...rowProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md + 2,
  },
  lines: { flex: 1, gap: 2 },
});
