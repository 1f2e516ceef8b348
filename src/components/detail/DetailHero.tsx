import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '../../context/appContext';
import type { BeerSummary } from '../../domain/catalog/beer';
import {
  getDrawingSrm,
  getStyleGlassShape,
} from '../../domain/catalog/styleGuide';
import { isCustomBeerId } from '../../domain/userData/customBeer';
import { useScreenLayout } from '../../hooks/ui/useScreenLayout';
import { getSrmColor, HIGHLIGHT_COLOR } from '../../theme/beerColors';
import { getLabelDesign } from '../../theme/labelArt';
import { useColors } from '../../theme/themeContext';
import { RADIUS, SHADOW, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { BeerGlass } from '../beer/BeerGlass';
import { BeerImage } from '../beer/BeerImage';
import { LabelArt } from '../beer/LabelArt';

const DEFAULT_ASPECT_RATIO = 3 / 4;
const GLASS_HEIGHT_RATIO = 0.8;
/** The width that a top bar button takes on each side of the image. */
const BUTTON_AREA_WIDTH = SPACING.gutter + TOUCH_TARGET + SPACING.sm;

const BUBBLES = [
  { left: '6%', top: '44%', width: 6 },
  { left: '14%', top: '57%', width: 8 },
  { left: '7%', top: '73%', width: 14 },
  { left: '15%', top: '84%', width: 6 },
  { left: '85%', top: '39%', width: 5 },
  { left: '92%', top: '48%', width: 8 },
  { left: '88%', top: '65%', width: 16 },
  { left: '83%', top: '79%', width: 8 },
] as const;

/** Rounded, because a resize decodes the image again at slightly other sizes. */
function getAspectRatio(size: { width: number; height: number }): number {
  const ratio = Math.round((100 * size.width) / size.height) / 100;
  return ratio > 0 && Number.isFinite(ratio) ? ratio : DEFAULT_ASPECT_RATIO;
}

type Props = {
  beer: BeerSummary;
  height: number;
  imageTop: number;
  imageHeight: number;
};

/** The whole image, uncropped, on a gradient to the beer's color. */
export function DetailHero({
  beer,
  height,
  imageTop,
  imageHeight,
}: Props): ReactNode {
  const { LinearGradient } = useDependencies();
  const colors = useColors();
  const srm = getDrawingSrm(beer);
  const fallbackColor = isCustomBeerId(beer.id)
    ? getLabelDesign(beer.name, beer.breweryName).patternColor
    : colors.outline;
  const beerColor = srm === null ? fallbackColor : getSrmColor(srm);

  return (
    <View style={[styles.hero, { height }]}>
      <LinearGradient
        colors={[colors.primaryContainer, beerColor]}
        start={{ x: 0, y: 0.1 }}
        end={{ x: 0, y: 0.95 }}
        style={StyleSheet.absoluteFill}
      />
      {BUBBLES.map(bubble => (
        <View key={bubble.top} style={[styles.bubble, bubble]} />
      ))}
      <View
        style={[styles.imageArea, { marginTop: imageTop, height: imageHeight }]}
      >
        <HeroImage beer={beer} height={imageHeight} />
      </View>
    </View>
  );
}

type ImageProps = { beer: BeerSummary; height: number };

/** Label art and the glass stand directly on the gradient, with no panel. */
function HeroImage({ beer, height }: ImageProps): ReactNode {
  const { width } = useScreenLayout();
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const { name, breweryName, imageUrl } = beer;

  if (isCustomBeerId(beer.id)) {
    return <LabelArt name={name} breweryName={breweryName} height={height} />;
  }
  if (imageUrl === null || imageUrl === failedUrl) {
    return (
      <BeerGlass
        shape={getStyleGlassShape(beer.style)}
        srm={getDrawingSrm(beer)}
        height={height * GLASS_HEIGHT_RATIO}
      />
    );
  }
  const imageWidth = Math.min(
    height * aspectRatio,
    width - 2 * BUTTON_AREA_WIDTH,
  );
  return (
    <View style={styles.shadow}>
      <BeerImage
        beer={beer}
        width={imageWidth}
        height={imageWidth / aspectRatio}
        radius={RADIUS.card}
        contentFit="contain"
        onLoad={({ source }) => setAspectRatio(getAspectRatio(source))}
        onError={() => setFailedUrl(imageUrl)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { position: 'absolute', top: 0, left: 0, right: 0 },
  bubble: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: RADIUS.full,
    backgroundColor: HIGHLIGHT_COLOR,
  },
  imageArea: { alignItems: 'center', justifyContent: 'center' },
  shadow: { borderRadius: RADIUS.card, boxShadow: SHADOW.high },
});
