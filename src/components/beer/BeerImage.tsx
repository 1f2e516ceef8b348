import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { BeerSummary } from '../../domain/catalog/beer';
import { isCustomBeerId } from '../../domain/userData/customBeer';
import { createThemedStyles } from '../../theme/themeContext';
import { DURATION_MS } from '../../theme/tokens';
import { GlassPanel } from './GlassPanel';
import { LabelArtPanel } from './LabelArt';

const GLASS_TO_IMAGE_RATIO = 0.58;

type Props = Pick<ImageProps, 'contentFit' | 'onLoad' | 'onError'> & {
  beer: BeerSummary;
  width: number;
  height: number;
  radius?: number;
};

/** A custom beer's label art, or a catalog beer's image or else its glass. */
export function BeerImage({
  beer,
  width,
  height,
  radius = 0,
  ...imageProps
}: Props): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const { imageUrl } = beer;

  if (isCustomBeerId(beer.id)) {
    return (
      <LabelArtPanel
        name={beer.name}
        breweryName={beer.breweryName}
        width={width}
        height={height}
        radius={radius}
      />
    );
  }
  return (
    <View style={[styles.frame, { width, height, borderRadius: radius }]}>
      {imageUrl === null || imageUrl === failedUrl ? (
        <GlassPanel
          beerStyle={beer.style}
          srm={beer.srm}
          glassHeight={height * GLASS_TO_IMAGE_RATIO}
          style={styles.content}
        />
      ) : (
        <Image
          source={imageUrl}
          // A reused card must not show its previous beer's image.
          recyclingKey={imageUrl}
          accessibilityLabel=""
          cachePolicy="memory-disk"
          transition={isMotionReduced ? 0 : DURATION_MS.short}
          onError={() => setFailedUrl(imageUrl)}
          style={styles.content}
          {...imageProps}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surfaceContainer },
  content: { flex: 1 },
}));
