import { Dimensions } from 'react-native';

const TEXT_SELECTOR = '[dir], span, input, textarea';
const TEXT_COMPONENT_NAMES: unknown[] = ['Text', 'TextInput'];

interface Fiber {
  return: Fiber | null;
  type: { displayName?: string } | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** react-native-web drops the two scaling props, so they are read from the element's component. */
function getMaximumScale(element: Element): number {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  let fiber: Fiber | null = fiberKey ? Reflect.get(element, fiberKey) : null;
  while (fiber && !TEXT_COMPONENT_NAMES.includes(fiber.type?.displayName)) fiber = fiber.return;
  const { allowFontScaling = true, maxFontSizeMultiplier } = fiber?.memoizedProps ?? {};
  return allowFontScaling ? maxFontSizeMultiplier || Infinity : 1;
}

/** Emulates the system's text size setting, which react-native-web lacks. */
export function emulateFontScale(fontScale: number): void {
  if (fontScale === 1) return;

  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  const scaledElements = new WeakSet<Element>();
  new MutationObserver(() => {
    const newElements = Array.from(
      document.body.querySelectorAll<HTMLElement>(TEXT_SELECTOR),
    ).filter((element) => !scaledElements.has(element));
    // All sizes are read before any is written, because nested text inherits its parent's.
    const measurements = newElements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of measurements) {
      const scale = Math.min(fontScale, getMaximumScale(element));
      scaledElements.add(element);
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }).observe(document.body, { childList: true, subtree: true });
}
