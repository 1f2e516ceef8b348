import type { JSXElementConstructor } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { CalendarDate } from '../domain/calendarDate';
import type { Settings } from '../domain/settings';
import type { ThemeName } from '../theme/themeContext';

export type NetworkMonitor = {
  /** Reports the current state and each change. Returns an unsubscribe function. */
  subscribe: (listener: (isOffline: boolean) => void) => () => void;
};

type HapticEffect = 'selection' | 'success' | 'error';

export type Haptics = { playEffect: (effect: HapticEffect) => void };

/** The parts of the interface that the operating system draws. */
export type SystemUi = {
  setColorScheme: (theme: Settings['theme']) => void;
  setBackgroundColor: (color: string) => void;
  setNavigationBarTheme: (themeName: ThemeName) => void;
  hideLaunchScreen: () => void;
};

type Point = { x: number; y: number };

export type GradientComponent = JSXElementConstructor<{
  colors: string[];
  start: Point;
  end: Point;
  style: StyleProp<ViewStyle>;
}>;

export type DateDialogOptions = {
  value: CalendarDate;
  maximumDate?: CalendarDate;
  confirmLabel: string;
  cancelLabel: string;
};

export type InlineCalendarProps = {
  value: CalendarDate;
  maximumDate?: CalendarDate;
  locale: string;
  themeName: ThemeName;
  accentColor: string;
  onChange: (value: CalendarDate) => void;
};

/** Android presents its own dialog; iOS provides a view for the app to present. */
export type DatePicker =
  | {
      kind: 'dialog';
      /** Resolves to null if the user cancels. */
      openDialog: (options: DateDialogOptions) => Promise<CalendarDate | null>;
    }
  | { kind: 'inline'; Calendar: JSXElementConstructor<InlineCalendarProps> };

export type PickedFile = {
  /** Null when an Android document provider does not put it in the URI. */
  name: string | null;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
};

export type TextFile = { name: string; mimeType: string; text: string };

export type FileAccess = {
  /**
   * Passes the file that the user picks to `readFile`, and resolves to its
   * result, or to null if the user cancels. The file is readable only until
   * `readFile` settles.
   */
  openFile: <Result>(
    readFile: (file: PickedFile) => Promise<Result>,
  ) => Promise<Result | null>;
  /**
   * Writes a new file in the directory that the user picks, with a number in
   * its name if `file.name` exists there. Rejects if the write fails.
   */
  saveFile: (file: TextFile) => Promise<'saved' | 'cancelled'>;
};
