import { Dimensions } from 'react-native';

interface Fiber {
  return: Fiber | null;
  alternate: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

const FIBER_SEARCH_DEPTH = 5;
const SCALE_VARIABLE = '--font-scale';
/** react-native-web sets `dir` on each text and input, and renders a nested text as a span without it. */
const TEXT_SELECTOR = '[dir=auto], [dir=auto] span';

function getPropertyByPrefix(element: Element, prefix: string): unknown {
  return Object.entries(element).find(([key]) => key.startsWith(prefix))?.[1];
}

/** React alternates between two fibers for each element. The current one holds the props of the last commit. */
function findCurrentFiber(element: Element): Fiber | null | undefined {
  const fiber = getPropertyByPrefix(element, '__reactFiber') as Fiber | undefined;
  return fiber?.memoizedProps === getPropertyByPrefix(element, '__reactProps') ? fiber : fiber?.alternate;
}

/** react-native-web drops the scaling props before they reach the DOM, so they are read from the React tree. */
function getMaxFontScale(element: Element): number {
  let fiber = findCurrentFiber(element);
  for (let depth = 0; fiber && depth < FIBER_SEARCH_DEPTH; depth += 1, fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false || maxFontSizeMultiplier !== undefined) {
      return allowFontScaling === false ? 1 : Number(maxFontSizeMultiplier);
    }
  }
  // As on a phone, a nested text inherits the limit of the text around it.
  const outerText = element.parentElement?.closest(TEXT_SELECTOR);
  return outerText ? getMaxFontScale(outerText) : Infinity;
}

/** A scaled value is a `calc()`, until React replaces it with the size of another text variant. */
function scaleText(element: HTMLElement, fontScale: number): void {
  // The limit of a mounted text can change with the window's width.
  const scale = String(Math.min(fontScale, getMaxFontScale(element)));
  if (element.style.getPropertyValue(SCALE_VARIABLE) !== scale) {
    element.style.setProperty(SCALE_VARIABLE, scale);
  }
  for (const property of ['fontSize', 'lineHeight'] as const) {
    if (!element.style[property].startsWith('calc(')) {
      element.style[property] = `calc(${getComputedStyle(element)[property]} * var(${SCALE_VARIABLE}))`;
    }
  }
}

/** Imitates the system's text size setting, which a browser does not have. */
export function simulateFontScale(fontScale: number): void {
  const reportFontScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      scaleText(element, fontScale);
    }
  }).observe(document.body, { childList: true, subtree: true, attributeFilter: ['style'] });
}
