import { getMaxFontScale } from './maxFontScale';

// react-native-web gives each outermost Text this attribute; an export has no readable class names.
const TEXT_SELECTOR = '[dir="auto"], input, textarea';
const SCALED_PROPERTIES = ['font-size', 'line-height'];

/** Enlarges text as the OS setting does, which react-native-web does not implement. */
export function simulateFontScale(fontScale: number): void {
  if (fontScale === 1) return;
  const scaledElements = new WeakSet<Element>();

  function scaleElement(element: HTMLElement): void {
    if (scaledElements.has(element)) return;
    scaledElements.add(element);
    const computedStyle = getComputedStyle(element);
    const maxScale = getMaxFontScale(parseFloat(computedStyle.fontSize), element.dataset.testid);
    const scale = Math.min(fontScale, maxScale);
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
