import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BeerSummary } from '../../domain/catalog/beer';
import { useBeerNote } from '../../hooks/userData/useBeerNote';
import { useOpenScreen } from '../../hooks/ui/useOpenScreen';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { PencilIcon } from '../ui/icons';
import { Touchable } from '../ui/Touchable';
import { UserDataErrorNotice } from '../stock/UserDataErrorViews';
import { DetailSection } from './DetailSection';
import { RatingStars } from './RatingStars';

export function NotesSection({ beer }: { beer: BeerSummary }): ReactNode {
  const { t } = useTranslation();
  const { openNoteForm } = useOpenScreen();
  const { note, status, reload, changeNote } = useBeerNote(beer);
  const text = note?.text ?? '';
  return (
    <DetailSection title={t('notes.title')}>
      {status === 'ready' ? (
        <Card style={styles.card}>
          <RatingStars
            rating={note?.rating ?? null}
            onChange={rating => void changeNote({ rating })}
          />
          <Touchable
            aria-label={text ? `${t('notes.edit')}, ${text}` : t('notes.add')}
            onPress={() => openNoteForm(beer)}
            style={styles.note}
          >
            <View style={styles.text}>
              <AppText color={text ? 'onSurface' : 'onSurfaceVariant'}>
                {text || t('notes.add')}
              </AppText>
            </View>
            <Icon icon={PencilIcon} color="onSurfaceVariant" />
          </Touchable>
        </Card>
      ) : (
        status !== 'loading' && (
          <UserDataErrorNotice title={t('notes.loadFailed')} onRetry={reload} />
        )
      )}
    </DetailSection>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs },
  note: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1 },
});
