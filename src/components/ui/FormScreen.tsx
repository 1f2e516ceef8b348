import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/themeContext';
import { SPACING } from '../../theme/tokens';
import { AppButton } from './AppButton';
import { ConfirmDialog } from './ConfirmDialog';
import { KEYBOARD_SCROLL_PROPS, Screen } from './Screen';
import { TitleBar } from './TitleBar';
import { ToastExclusionZone } from './ToastExclusionZone';

/** Space above the keyboard for the button and an error or suggestions. */
const FIELD_BOTTOM_OFFSET = 140;

type Props = {
  title: string;
  saveLabel: string;
  hasChanges: boolean;
  /** Resolves to true once the form's data is stored. */
  onSave: () => Promise<boolean>;
  onSaved: () => void;
  children: ReactNode;
};

/** Keeps its button above the keyboard, and confirms discarding changes. */
export function FormScreen({
  title,
  saveLabel,
  hasChanges,
  onSave,
  onSaved,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  const saveStatus = useRef<'idle' | 'saving' | 'saved'>('idle');

  usePreventRemove(hasChanges, ({ data }) => {
    if (saveStatus.current === 'saved') navigation.dispatch(data.action);
    else setExitAction(data.action);
  });

  async function saveForm(): Promise<void> {
    // A write can outlast the press guard's interval.
    if (saveStatus.current !== 'idle') return;
    saveStatus.current = 'saving';
    // The keyboard would hide the toast that reports a failure.
    Keyboard.dismiss();
    const isSaved = await onSave();
    saveStatus.current = isSaved ? 'saved' : 'idle';
    if (isSaved) onSaved();
  }

  return (
    <Screen header={<TitleBar title={title} onBack={navigation.goBack} />}>
      <KeyboardAwareScrollView
        bottomOffset={FIELD_BOTTOM_OFFSET}
        {...KEYBOARD_SCROLL_PROPS}
        contentContainerStyle={styles.fields}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ToastExclusionZone
          style={[styles.footer, { marginBottom: insets.bottom }]}
        >
          <AppButton label={saveLabel} onPress={saveForm} />
        </ToastExclusionZone>
      </KeyboardStickyView>
      {exitAction && (
        <ConfirmDialog
          title={t('discard.title')}
          message={t('discard.message')}
          confirmLabel={t('discard.confirm')}
          cancelLabel={t('discard.cancel')}
          onConfirm={() => navigation.dispatch(exitAction)}
          onClose={() => setExitAction(null)}
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  fields: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.md,
  },
  footer: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
    backgroundColor: colors.background,
  },
}));
