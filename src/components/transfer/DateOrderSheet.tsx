import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DateOrder } from '../../domain/transfer/dateCells';
import type { DateQuestion } from '../../domain/transfer/dateOrder';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { CalendarIcon } from '../ui/icons';
import { OptionList } from '../ui/OptionList';

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];

type Props = {
  question: DateQuestion;
  initialOrder: DateOrder;
  /** Receives null if the user cancels. */
  onClosed: (dateOrder: DateOrder | null) => void;
};

export function DateOrderSheet({
  question: { column, value, dates },
  initialOrder,
  onClosed,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const [selectedOrder, setSelectedOrder] = useState(initialOrder);
  const [confirmedOrder, setConfirmedOrder] = useState<DateOrder | null>(null);
  const title = t('import.dates.question', { value });
  return (
    <BottomSheet
      title={title}
      confirmButton={{
        label: t('import.dates.confirm'),
        onPress: () => setConfirmedOrder(selectedOrder),
      }}
      onClosed={() => onClosed(confirmedOrder)}
    >
      <AppText color="onSurfaceVariant" style={styles.explanation}>
        {t('import.dates.explanation', { column })}
      </AppText>
      <OptionList
        label={title}
        options={DATE_ORDERS.map(order => ({
          value: order,
          icon: CalendarIcon,
          title: formatCalendarDate(dates[order]),
          caption: t(`import.dates.${order}`),
        }))}
        value={selectedOrder}
        onChange={setSelectedOrder}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ explanation: { marginBottom: SPACING.md } });
