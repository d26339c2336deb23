/**
 * Emulates the phone's text size setting, which react-native-web ignores. Runs in the page.
 * `allowFontScaling` and `maxFontSizeMultiplier` are not in the DOM, so they are read from React.
 */
window.scaleText = (fontScale) => {
  const style = document.createElement("style");
  style.textContent = `[data-scaled] {
    font-size: var(--scaled-font-size) !important;
    line-height: var(--scaled-line-height) !important;
  }`;
  document.head.append(style);

  function getTextScale(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith("__reactFiber$"))];
    for (; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  function applyScale() {
    const elements = [...document.querySelectorAll("[dir=auto], [dir=auto] *, input, textarea")];
    style.disabled = true;
    const sizes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { fontSize, lineHeight };
    });
    elements.forEach((element, index) => {
      const scale = getTextScale(element);
      const scaleLength = (length) => (length === "normal" ? length : `calc(${length} * ${scale})`);
      element.style.setProperty("--scaled-font-size", scaleLength(sizes[index].fontSize));
      element.style.setProperty("--scaled-line-height", scaleLength(sizes[index].lineHeight));
      element.dataset.scaled = "";
    });
    style.disabled = false;
  }

  new MutationObserver(applyScale).observe(document.body, { childList: true, subtree: true });
};
