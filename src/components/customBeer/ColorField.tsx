import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CustomBeerControl } from '../../hooks/userData/useCustomBeerForm';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS } from '../../theme/tokens';
import { LabeledGroup } from '../ui/LabeledGroup';
import { SrmSwatch } from '../beer/SrmSwatch';
import { Touchable } from '../ui/Touchable';

/** Seven 48 dp targets fit on one line of a 390 dp screen. */
const SRM_CHOICES = [2, 4, 7, 12, 18, 26, 40];
const SWATCH_SIZE = 38;

type Props = { control: CustomBeerControl };

/** The color is optional, so tapping the chosen swatch clears it. */
export function ColorField({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, onChange } = useController({ control, name: 'srm' }).field;
  const labelParts = [
    t('customBeer.color'),
    value !== null && t('customBeer.srmValue', { srm: value }),
  ];
  return (
    <LabeledGroup label={labelParts.filter(Boolean).join(' · ')}>
      <View style={styles.choices}>
        {SRM_CHOICES.map(srm => (
          <Touchable
            key={srm}
            role="checkbox"
            aria-checked={srm === value}
            aria-label={t('customBeer.srmValue', { srm })}
            onPress={() => onChange(srm === value ? null : srm)}
            style={[styles.choice, srm === value && styles.selectedChoice]}
          >
            <SrmSwatch srm={srm} size={SWATCH_SIZE} />
          </Touchable>
        ))}
      </View>
    </LabeledGroup>
  );
}

const useStyles = createThemedStyles(colors => ({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  choice: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  selectedChoice: { borderWidth: 2, borderColor: colors.onSurface },
}));
