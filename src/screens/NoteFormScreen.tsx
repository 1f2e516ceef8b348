import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../components/ui/AppText';
import { DateField } from '../components/ui/DateField';
import { FormScreen } from '../components/ui/FormScreen';
import { TextField } from '../components/ui/TextField';
import { MAX_NOTE_LENGTH } from '../constants/userData';
import { getBeerTitle } from '../domain/beerTitle';
import { getCurrentCalendarDate } from '../domain/calendarDate';
import { useBeerNote } from '../hooks/userData/useBeerNote';
import type { RootScreenProps } from '../navigation/routes';
import { TEXT_STYLES } from '../theme/typography';

const NOTE_FIELD_HEIGHT = 168;

export function NoteFormScreen({
  navigation,
  route,
}: RootScreenProps<'NoteForm'>): ReactNode {
  const { t } = useTranslation();
  const { beer } = route.params;
  const { note, changeNote } = useBeerNote(beer);
  const [initialText] = useState(note?.text ?? '');
  const [draft, setDraft] = useState(initialText);
  const [initialDate] = useState(note?.tastedDate ?? null);
  const [tastedDate, setTastedDate] = useState(initialDate);
  const text = draft.trim();
  const length = Array.from(text).length;
  // Pasted text is never cut: the user decides what to shorten.
  const isTooLong = length > MAX_NOTE_LENGTH;

  return (
    <FormScreen
      title={getBeerTitle(beer)}
      saveLabel={t('notes.save')}
      hasChanges={text !== initialText || tastedDate !== initialDate}
      onSave={async () => !isTooLong && changeNote({ text, tastedDate })}
      onSaved={() => navigation.goBack()}
    >
      <DateField
        label={t('notes.tastedDate')}
        value={tastedDate}
        maximumDate={getCurrentCalendarDate()}
        onChange={setTastedDate}
      />
      <TextField
        label={t('notes.field')}
        placeholder={t('notes.placeholder')}
        value={draft}
        onChangeText={setDraft}
        errorMessage={
          isTooLong ? t('notes.tooLong', { limit: MAX_NOTE_LENGTH }) : undefined
        }
        multiline
        autoFocus
        contentStyle={styles.input}
      />
      <AppText variant="caption" color="onSurfaceVariant" style={styles.length}>
        {t('notes.length', { length, limit: MAX_NOTE_LENGTH })}
      </AppText>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the caret above the keyboard: long text scrolls inside.
  input: { height: NOTE_FIELD_HEIGHT, lineHeight: TEXT_STYLES.body.lineHeight },
  length: { textAlign: 'right' },
});
