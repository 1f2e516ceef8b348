import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDrawingSrm } from '../../domain/catalog/styleGuide';
import { useScreenLayout } from '../../hooks/ui/useScreenLayout';
import { useFormField } from '../../hooks/userData/useFormField';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { SrmSwatch } from '../beer/SrmSwatch';
import { LabeledGroup } from '../ui/LabeledGroup';
import { Touchable } from '../ui/Touchable';

const SRM_CHOICES = [2, 4, 7, 12, 18, 26, 40];
const SWATCH_SIZE = 38;
const SWATCH_INSET = (TOUCH_TARGET - SWATCH_SIZE) / 2;
const SINGLE_LINE_WIDTH = SRM_CHOICES.length * TOUCH_TARGET;
/** How far the targets may extend into a gutter, so that one line fits 360 dp. */
const MAX_GUTTER_OVERLAP = SPACING.sm;

function findNearestChoice(srm: number): number {
  return SRM_CHOICES.reduce((nearest, choice) =>
    Math.abs(choice - srm) < Math.abs(nearest - srm) ? choice : nearest,
  );
}

/**
 * While `srm` is null, the selection follows the style's typical color, which
 * is not stored as the beer's own. A tap on the chosen swatch resets it to null.
 */
export function ColorField(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const fieldWidth = useScreenLayout().width - 2 * SPACING.gutter;
  const overlap = Math.max(SWATCH_INSET, (SINGLE_LINE_WIDTH - fieldWidth) / 2);
  const isSingleLine = overlap <= MAX_GUTTER_OVERLAP;
  const { value, onChange } = useFormField('srm');
  const style = useFormField('style').value;
  const drawingSrm = getDrawingSrm({ srm: value, style });
  const selectedSrm =
    drawingSrm === null ? null : findNearestChoice(drawingSrm);
  const labelParts = [
    t('customBeer.color'),
    value !== null && t('customBeer.srmValue', { srm: value }),
    value === null && drawingSrm !== null && t('customBeer.typicalColor'),
  ];
  return (
    <LabeledGroup label={labelParts.filter(Boolean).join(' · ')}>
      <View
        role="radiogroup"
        aria-label={t('customBeer.color')}
        style={
          isSingleLine
            ? [styles.singleLine, { marginHorizontal: -overlap }]
            : styles.twoLines
        }
      >
        {SRM_CHOICES.map(srm => (
          <View key={srm} style={!isSingleLine && styles.quarterWidth}>
            <Touchable
              role="radio"
              aria-checked={srm === selectedSrm}
              aria-label={t('customBeer.srmValue', { srm })}
              onPress={() => onChange(srm === value ? null : srm)}
              style={[styles.choice, srm === selectedSrm && styles.selected]}
            >
              <SrmSwatch srm={srm} size={SWATCH_SIZE} />
            </Touchable>
          </View>
        ))}
      </View>
    </LabeledGroup>
  );
}

const useStyles = createThemedStyles(colors => ({
  singleLine: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -SPACING.xs,
  },
  twoLines: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  quarterWidth: { width: '25%', alignItems: 'center' },
  choice: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  selected: { borderWidth: 2, borderColor: colors.onSurface },
}));
