import { Dimensions, type TextProps } from 'react-native';

// react-native-web sets `dir` on each input and outermost Text, and renders a
// nested Text as a span.
const TEXT_SELECTOR = '[dir=auto], [dir=auto] span';

type Fiber = {
  memoizedProps: TextProps | null;
  stateNode: unknown;
  return: Fiber | null;
};

/**
 * Emulates a phone's font size setting. react-native-web always reports a
 * `fontScale` of 1 and never scales text. `adjustsFontSizeToFit` has no effect.
 */
export function emulateFontScale(fontScale: number): void {
  const reportFontScale = (): void => {
    Dimensions.get('window').fontScale = fontScale;
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  const scaledTexts = new WeakSet<HTMLElement>();
  new MutationObserver(() => {
    for (const text of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      if (scaledTexts.has(text) || inheritsFontSize(text)) continue;
      scaledTexts.add(text);
      scaleText(text, Math.min(fontScale, getMaxFontScale(text)));
    }
  }).observe(document.body, { childList: true, subtree: true });
}

function inheritsFontSize(text: HTMLElement): boolean {
  const parentText = text.parentElement?.closest(TEXT_SELECTOR);
  if (!parentText) return false;
  return (
    getComputedStyle(text).fontSize === getComputedStyle(parentText).fontSize
  );
}

function scaleText(text: HTMLElement, scale: number): void {
  const { fontSize, lineHeight } = getComputedStyle(text);
  text.style.fontSize = `calc(${fontSize} * ${scale})`;
  if (lineHeight !== 'normal') {
    text.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}

/** The scaling props do not reach the DOM, so they are read from React's tree. */
function getMaxFontScale(text: HTMLElement): number {
  let fiber: Fiber | null = Object.entries(text).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  while (fiber && !isViewElement(fiber.stateNode)) {
    const props = fiber.memoizedProps;
    if (props?.allowFontScaling === false) return 1;
    if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
    fiber = fiber.return;
  }
  return Infinity;
}

function isViewElement(node: unknown): boolean {
  return node instanceof HTMLElement && !node.matches(TEXT_SELECTOR);
}
