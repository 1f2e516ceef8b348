import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { BeerSummary } from '../../domain/catalog/beer';
import { useBeerCaption } from '../../hooks/catalog/useBeerCaption';
import { useScreenLayout } from '../../hooks/ui/useScreenLayout';
import { RADIUS, SPACING } from '../../theme/tokens';
import { TEXT_STYLES } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { BeerImage } from './BeerImage';
import { BeerName } from './BeerName';

export const THUMBNAIL_SIZE = { width: 46, height: 58 };
export const COMPACT_ROW_PADDING = SPACING.sm + 2;

type Props = {
  beer: BeerSummary;
  /** The third line, truncated at the row's width. */
  detail?: string;
  /** Beside the text. */
  trailing?: ReactNode;
  /** Below the text. */
  footer?: ReactNode;
  /** Replaces the row's text for screen readers. */
  label?: string;
  /** Makes the row a button. */
  onPress?: () => void;
};

/** A beer as one row of a grouped card. */
export function CompactBeerRow({
  beer,
  detail,
  trailing,
  footer,
  label,
  onPress,
}: Props): ReactNode {
  const content = (
    <>
      <View aria-hidden>
        <BeerImage beer={beer} radius={RADIUS.field} {...THUMBNAIL_SIZE} />
      </View>
      <View style={styles.lines}>
        <BeerName beer={beer} numberOfLines={2} />
        <BeerCaption beer={beer} />
        <CaptionLine text={detail} />
        {footer}
      </View>
      {trailing}
    </>
  );
  const rowProps = {
    testID: 'compact-beer-row',
    'aria-label': label,
    style: styles.row,
  };
  return onPress ? (
    <Touchable onPress={onPress} {...rowProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible {...rowProps}>
      {content}
    </View>
  );
}

/** An ABV that does not fit wraps to a clipped line, so it is never cut in two. */
function BeerCaption({ beer }: { beer: BeerSummary }): ReactNode {
  const { isLargeText } = useScreenLayout();
  const { fontScale } = useWindowDimensions();
  const caption = useBeerCaption(beer);
  const breweryAndStyle = useBeerCaption({ ...beer, abv: null });
  if (isLargeText) return <CaptionLine text={caption} />;
  const maxHeight = Math.ceil(TEXT_STYLES.caption.lineHeight * fontScale);
  return (
    <View style={[styles.caption, { maxHeight }]}>
      <CaptionLine text={breweryAndStyle} />
      <CaptionLine text={caption.slice(breweryAndStyle.length).trim()} />
    </View>
  );
}

function CaptionLine({ text }: { text: string | undefined }): ReactNode {
  const { isLargeText } = useScreenLayout();
  if (!text) return null;
  return (
    <AppText
      variant="caption"
      color="onSurfaceVariant"
      numberOfLines={isLargeText ? 2 : 1}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: COMPACT_ROW_PADDING,
    paddingRight: SPACING.md + 2,
  },
  lines: { flex: 1 },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs,
    overflow: 'hidden',
  },
});
