/** Returns the size of `element` without its transforms. */
export function getBorderBoxSize(element: Element) {
  const { width, height } = getComputedStyle(element);
  return { width: parseFloat(width), height: parseFloat(height) };
}

export function getContentSize(element: Element) {
  const { width, height } = getBorderBoxSize(element);
  const { paddingLeft, paddingRight, paddingTop, paddingBottom } = getComputedStyle(element);
  return {
    width: width - parseFloat(paddingLeft) - parseFloat(paddingRight),
    height: height - parseFloat(paddingTop) - parseFloat(paddingBottom),
  };
}

/** Returns the size of the text of `element` when it wraps at `maxWidth`, which is NaN for no limit. */
export function measureText(element: HTMLElement, maxWidth: number) {
  const copy = element.cloneNode(true) as HTMLElement;
  copy.style.cssText += `; position: fixed; inset: auto; padding: 0; margin: 0; min-width: 0; min-height: 0;
    width: max-content; height: auto; max-width: ${Number.isNaN(maxWidth) ? 'none' : `${maxWidth}px`}`;
  document.body.append(copy);
  const size = getBorderBoxSize(copy);
  copy.remove();

  // A rounding difference in the width must not move a word to another line.
  const renderedSize = getContentSize(element);
  if (Math.abs(maxWidth - renderedSize.width) < 0.1) size.height = renderedSize.height;
  return size;
}
