import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BeerSummary } from '../../domain/catalog/beer';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { useOpenScreen } from '../../hooks/ui/useOpenScreen';
import { useBeerNote } from '../../hooks/userData/useBeerNote';
import { useUserBeer } from '../../hooks/userData/useUserBeers';
import { RatingInput } from '../beer/RatingInput';
import { UserDataErrorNotice } from '../beer/UserDataErrorViews';
import { GroupedCard } from '../ui/Card';
import { NotebookPenIcon } from '../ui/icons';
import { ListRowButton } from '../ui/ListRow';

/** Disabled while the notes load, so that their arrival moves no control. */
export function RatingCard({ beer }: { beer: BeerSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatShortCalendarDate } = useFormatters();
  const { openNoteForm } = useOpenScreen();
  const { note, status, retryLoading, changeNote } = useBeerNote(beer);
  const tastedDate = useUserBeer(beer.id)?.tastedDate;
  const isLoading = status === 'loading';

  function getDateCaption(): string {
    if (isLoading) return t('common.loading');
    if (!tastedDate) return t('notes.noTastedDate');
    return t(note?.tastedDate ? 'notes.tastedOn' : 'notes.lastConsumedOn', {
      date: formatShortCalendarDate(tastedDate),
    });
  }

  if (!isLoading && status !== 'ready') {
    return (
      <UserDataErrorNotice
        title={t('notes.loadFailed')}
        onRetry={retryLoading}
      />
    );
  }
  return (
    <GroupedCard>
      <RatingInput
        rating={note?.rating ?? null}
        isDisabled={isLoading}
        onChange={rating => void changeNote({ rating })}
      />
      <ListRowButton
        icon={NotebookPenIcon}
        title={note?.text || t('notes.add')}
        caption={getDateCaption()}
        isDisabled={isLoading}
        onPress={() => openNoteForm(beer)}
      />
    </GroupedCard>
  );
}
