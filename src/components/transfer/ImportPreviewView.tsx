import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DateOrder } from '../../domain/transfer/dateCells';
import { useStartImport } from '../../hooks/transfer/useStartImport';
import { useFormatters } from '../../hooks/ui/useFormatters';
import type { ImportPreview } from '../../stores/transfer/importStore';
import { SPACING } from '../../theme/tokens';
import { StateView } from '../beer/StateView';
import { Card } from '../ui/Card';
import { CalendarIcon, CheckIcon, FileTextIcon } from '../ui/icons';
import { ListRow, ListRowButton } from '../ui/ListRow';
import { DateOrderSheet } from './DateOrderSheet';
import { ImportBeers } from './ImportBeers';
import { ImportCounts } from './ImportCounts';
import { ImportLayout } from './ImportLayout';
import { ImportProblems } from './ImportProblems';

type Props = {
  preview: ImportPreview;
  onDateOrderConfirm: (dateOrder: DateOrder) => void;
  onShowProblems: () => void;
  onImport: () => void;
};

export function ImportPreviewView({
  preview: { fileName, source, plan, dateOrder, isDateOrderConfirmed },
  onDateOrderConfirm,
  onShowProblems,
  onImport,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const startImport = useStartImport();
  const hasBeers = plan.beers.length > 0;
  const hasChanges = hasBeers || plan.recoveryCopies.length > 0;
  const question = hasBeers ? source.dateQuestion : null;
  const needsDateOrder = question !== null && !isDateOrderConfirmed;
  const [isSheetOpen, setIsSheetOpen] = useState(needsDateOrder);
  const openSheet = (): void => setIsSheetOpen(true);

  function closeSheet(confirmedOrder: DateOrder | null): void {
    setIsSheetOpen(false);
    if (confirmedOrder) onDateOrderConfirm(confirmedOrder);
  }

  const size = t(plan.format === 'backup' ? 'beer.count' : 'import.rowCount', {
    count: plan.rowCount,
  });
  const button = hasChanges
    ? {
        label: hasBeers
          ? t('import.confirm', { count: plan.beers.length })
          : t('import.recovery.confirm'),
        onPress: needsDateOrder ? openSheet : onImport,
      }
    : { label: t('import.chooseAnother'), onPress: startImport };

  return (
    <ImportLayout primaryButton={button}>
      <Card>
        <ListRow
          icon={FileTextIcon}
          title={fileName ?? t('import.unnamedFile')}
          caption={`${t(`import.formats.${plan.format}`)} · ${size}`}
        />
      </Card>
      <ImportCounts plan={plan} />
      {question && (
        <Card>
          <ListRowButton
            icon={CalendarIcon}
            title={t('import.dates.reading', {
              value: question.value,
              date: formatCalendarDate(question.dates[dateOrder]),
            })}
            caption={t(`import.dates.${dateOrder}`)}
            onPress={openSheet}
          />
        </Card>
      )}
      {!hasChanges && <EmptyPlanState isKnown={plan.unchangedCount > 0} />}
      <ImportProblems plan={plan} onShowAll={onShowProblems} />
      {hasBeers && <ImportBeers plan={plan} />}
      {question && isSheetOpen && (
        <DateOrderSheet
          question={question}
          initialOrder={dateOrder}
          onClosed={closeSheet}
        />
      )}
    </ImportLayout>
  );
}

function EmptyPlanState({ isKnown }: { isKnown: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.nothing}>
      <StateView
        glassShape="mug"
        icon={isKnown ? CheckIcon : FileTextIcon}
        title={t('import.nothing.title')}
        message={t(`import.nothing.${isKnown ? 'alreadyHere' : 'noBeers'}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  nothing: { flexGrow: 1, paddingTop: SPACING.lg },
});
