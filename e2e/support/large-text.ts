/**
 * Scales each text as a phone at 200% would, up to its own `maxFontSizeMultiplier`, which a browser
 * ignores. Gives the texts that then no longer fit. `atLeast` guards against finding none.
 */
export function clippedAtDoubleSize(scope, atLeast: number, { capped = true } = {}) {
  return scope.evaluate(
    (root, [least, isCapped]) => {
      function scaleOf(element) {
        let fiber = element[Object.keys(element).find((key) => key.startsWith("__reactFiber"))];
        // Up through the components that draw this one element.
        while (isCapped && (fiber = fiber.return) && typeof fiber.type !== "string") {
          const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps;
          if (allowFontScaling === false) return 1;
          if (maxFontSizeMultiplier) return Math.min(2, maxFontSizeMultiplier);
        }
        return 2;
      }
      const texts = [...root.querySelectorAll("[dir=auto]:not([aria-hidden] *, input, textarea)")];
      for (const element of texts) {
        const { fontSize, lineHeight } = getComputedStyle(element);
        Object.assign(element.style, {
          fontSize: `calc(${scaleOf(element)} * ${fontSize})`,
          lineHeight: `calc(${scaleOf(element)} * ${lineHeight})`,
        });
      }
      const scrollsSideways = (element) =>
        element !== root &&
        (getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement));
      const isClipped = (element) =>
        (element.getBoundingClientRect().right > window.innerWidth && !scrollsSideways(element)) ||
        element.scrollWidth > element.clientWidth + 1 ||
        element.getBoundingClientRect().bottom >
          element.parentElement.getBoundingClientRect().bottom + 1;
      return texts.length < least
        ? ["too few texts"]
        : texts.filter(isClipped).map(({ textContent }) => textContent);
    },
    [atLeast, capped],
  );
}
