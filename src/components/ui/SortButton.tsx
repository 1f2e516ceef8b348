import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { BottomSheet } from './BottomSheet';
import { ArrowUpDownIcon } from './icons';
import { type Option, OptionList } from './OptionList';
import { RoundButton } from './RoundButton';

type Props<Sort> = {
  /** The button's label and the sheet's title. */
  title: string;
  options: readonly Option<Sort>[];
  value: Sort;
  onChange: (value: Sort) => void;
};

/** Opens a sheet of sort orders, which closes when one is selected. */
export function SortButton<Sort extends string>({
  title,
  options,
  value,
  onChange,
}: Props<Sort>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <View>
      <RoundButton icon={ArrowUpDownIcon} label={title} onPress={openSheet} />
      {isSheetOpen && (
        <BottomSheet title={title} onClosed={() => setIsSheetOpen(false)}>
          {closeSheet => (
            <View style={styles.options}>
              <OptionList
                label={title}
                options={options}
                value={value}
                onChange={sort => {
                  onChange(sort);
                  closeSheet();
                }}
              />
            </View>
          )}
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ options: { paddingTop: SPACING.sm } });
