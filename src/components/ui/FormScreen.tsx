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
  type KeyboardAwareScrollViewRef,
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

/** Space between the focused field and the footer, for an error or suggestions. */
const FIELD_BOTTOM_MARGIN = 66;

type Props<Result> = {
  title: string;
  /** Shown at the end of the title bar. */
  titleAccessory?: ReactNode;
  saveLabel: string;
  hasChanges: boolean;
  /** Resolves to null or false unless the form's data was stored. */
  onSave: () => Promise<Result | null | false>;
  onSaved: (result: Result) => void;
  /** A second save button, which keeps the form and the keyboard open. */
  continueButton?: { label: string; onSave: () => Promise<boolean> };
  children: ReactNode;
};

/** Keeps its buttons above the keyboard, and confirms discarding changes. */
export function FormScreen<Result>({
  title,
  titleAccessory,
  saveLabel,
  hasChanges,
  onSave,
  onSaved,
  continueButton,
  children,
}: Props<Result>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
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
    const result = await onSave();
    saveStatus.current = result ? 'saved' : 'idle';
    if (result) onSaved(result);
  }

  async function saveAndContinue(): Promise<void> {
    if (saveStatus.current !== 'idle') return;
    saveStatus.current = 'saving';
    const isSaved = await continueButton?.onSave();
    saveStatus.current = 'idle';
    if (isSaved) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      header={
        <TitleBar title={title} onBack={navigation.goBack}>
          {titleAccessory}
        </TitleBar>
      }
    >
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + FIELD_BOTTOM_MARGIN}
        {...KEYBOARD_SCROLL_PROPS}
        contentContainerStyle={styles.fields}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ToastExclusionZone
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { marginBottom: insets.bottom }]}
        >
          {continueButton && (
            <AppButton
              variant="outlined"
              label={continueButton.label}
              onPress={() => void saveAndContinue()}
              style={styles.button}
            />
          )}
          <AppButton
            label={saveLabel}
            onPress={() => void saveForm()}
            style={styles.button}
          />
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
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.md,
  },
  button: { flexGrow: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
    backgroundColor: colors.background,
  },
}));
