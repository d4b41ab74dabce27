const FONT_SCALE = 1.3;

/**
 * Enlarges the page's text as a phone's text size setting does, and returns a function that
 * restores it. The browser has no such setting, so each element's limit is read from its React props.
 */
export async function enlargeText(page) {
  const restoreHandle = await page.evaluateHandle((fontScale) => {
    function getMaxFontScale(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) {
          return 1;
        }
        if (maxFontSizeMultiplier) {
          return maxFontSizeMultiplier;
        }
      }
      return Infinity;
    }

    // Every size is read before any is written, because nested text inherits its parent's.
    const changes = [...document.querySelectorAll('[dir=auto], [dir=auto] span')].map((element) => {
      const scale = Math.min(fontScale, getMaxFontScale(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        element,
        originalStyle: { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight },
        scaledStyle: {
          fontSize: `calc(${fontSize} * ${scale})`,
          lineHeight: `calc(${lineHeight} * ${scale})`,
        },
      };
    });
    changes.forEach(({ element, scaledStyle }) => Object.assign(element.style, scaledStyle));
    return () =>
      changes.forEach(({ element, originalStyle }) => Object.assign(element.style, originalStyle));
  }, FONT_SCALE);
  return () => restoreHandle.evaluate((restoreText) => restoreText());
}
