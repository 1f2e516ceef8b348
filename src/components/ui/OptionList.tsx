import type { ReactNode } from 'react';

import { GroupedCard } from './Card';
import type { IconComponent } from './Icon';
import { CheckIcon } from './icons';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

export type Option<Value> = {
  value: Value;
  title: string;
  caption?: string;
  icon?: IconComponent;
};

type Props<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A grouped card of rows, of which one is checked. */
export function OptionList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <GroupedCard role="radiogroup" aria-label={label}>
      {options.map(({ value: optionValue, ...rowProps }) => (
        <Touchable
          key={optionValue}
          role="radio"
          aria-checked={optionValue === value}
          onPress={() => onChange(optionValue)}
        >
          <ListRow
            {...rowProps}
            trailingIcon={optionValue === value ? CheckIcon : undefined}
          />
        </Touchable>
      ))}
    </GroupedCard>
  );
}
