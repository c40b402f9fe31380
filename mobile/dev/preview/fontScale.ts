// react-native-web gives each outermost Text this attribute; an export has no readable class names.
const TEXT_SELECTOR = '[dir="auto"], input, textarea';
const SCALED_PROPERTIES = ['font-size', 'line-height'];

/** Reads the limit from the props of the enclosing Text, because it does not reach the DOM. */
function getMaxScale(element: Element): number {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  let fiber = fiberKey && (Reflect.get(element, fiberKey) as Fiber | undefined);
  for (let depth = 0; fiber && depth < 6; depth++, fiber = fiber.return) {
    const maxScale = fiber.memoizedProps?.maxFontSizeMultiplier;
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (maxScale) return maxScale;
  }
  return Infinity;
}

interface Fiber {
  return?: Fiber;
  memoizedProps?: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean };
}

/** Enlarges text as the OS setting does, which react-native-web does not implement. */
export function simulateFontScale(fontScale: number): void {
  if (fontScale === 1) return;
  const scaledElements = new WeakSet<Element>();

  function scaleElement(element: HTMLElement): void {
    if (scaledElements.has(element)) return;
    scaledElements.add(element);
    const scale = Math.min(fontScale, getMaxScale(element));
    const computedStyle = getComputedStyle(element);
    const sizes = SCALED_PROPERTIES.map((name) => parseFloat(computedStyle.getPropertyValue(name)));
    SCALED_PROPERTIES.forEach((name, index) => {
      const size = sizes[index];
      if (size) element.style.setProperty(name, `${size * scale}px`);
    });
  }

  new MutationObserver(() => {
    document.querySelectorAll<HTMLElement>(TEXT_SELECTOR).forEach(scaleElement);
  }).observe(document.body, { childList: true, subtree: true });
}
