import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { CustomBeerControl } from '../../hooks/userData/useCustomBeerForm';
import { useStyleSuggestions } from '../../hooks/userData/useStyleSuggestions';
import { Chip, ChipRow } from '../ui/Chip';

type Props = { control: CustomBeerControl };

export function StyleSuggestions({ control }: Props): ReactNode {
  const { field } = useController({ control, name: 'style' });
  const suggestions = useStyleSuggestions(field.value);
  if (suggestions.length === 0) return null;
  return (
    <ChipRow>
      {suggestions.map(name => (
        <Chip key={name} label={name} onPress={() => field.onChange(name)} />
      ))}
    </ChipRow>
  );
}
