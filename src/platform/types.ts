import type { JSXElementConstructor } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Settings } from '../domain/settings';

export type NetworkMonitor = {
  /** Reports the current state and each change. Returns the unsubscriber. */
  subscribe: (listener: (isOffline: boolean) => void) => () => void;
};

type HapticEffect = 'selection' | 'success' | 'error';

export type Haptics = { playEffect: (effect: HapticEffect) => void };

/** The parts of the interface that the operating system draws. */
export type SystemUi = {
  setColorScheme: (theme: Settings['theme']) => void;
  setBackgroundColor: (color: string) => void;
  hideLaunchScreen: () => void;
};

type Point = { x: number; y: number };

export type GradientComponent = JSXElementConstructor<{
  colors: string[];
  start: Point;
  end: Point;
  style: StyleProp<ViewStyle>;
}>;
