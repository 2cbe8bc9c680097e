// Runs in the page.
import { Errata, loadYoga } from 'yoga-layout/load';

import { applyContainerStyle, applyItemStyle } from './applyElementStyle';
import { getBorderBoxSize, getContentSize, measureText } from './measureContent';

const TOLERANCE_POINTS = 2;

function listLayoutChildren(element: Element) {
  return [...element.children].flatMap((child) => {
    const { display } = getComputedStyle(child);
    // expo-image adds an empty `svg` for its filters in a browser only.
    if (display === 'none' || child.matches('[data-expoimage] svg')) return [];
    return display === 'contents' ? listLayoutChildren(child) : [child];
  });
}

function buildTree(element: HTMLElement, createNode) {
  const node = createNode();
  applyContainerStyle(node, element);
  applyItemStyle(node, element);
  // Yoga's JavaScript binding cannot be given the baseline of a text.
  if (getComputedStyle(element).alignItems === 'baseline') node.setHeight(getBorderBoxSize(element).height);

  if (getComputedStyle(element).display !== 'flex') {
    const isText = element.matches('[dir]:not(input, textarea)');
    node.setMeasureFunc((maxWidth) => (isText ? measureText(element, maxWidth) : getContentSize(element)));
    return { element, node, children: [] };
  }
  const children = listLayoutChildren(element).map((child) => buildTree(child, createNode));
  children.forEach((child, index) => node.insertChild(child.node, index));
  return { element, node, children };
}

/** A wrong width affects every descendant, and a wrong height every ancestor, so only their origins are listed. */
function compareTree({ element, node, children }): string[] {
  const parent = element.offsetParent;
  const browserLayout = {
    ...getBorderBoxSize(element),
    left: element.offsetLeft + parent?.clientLeft,
    top: element.offsetTop + parent?.clientTop,
  };
  const phoneLayout = node.getComputedLayout();
  const compareProperty = (property: string) =>
    Math.abs(browserLayout[property] - phoneLayout[property]) > TOLERANCE_POINTS
      ? [
          `${property} of "${element.textContent.slice(0, 40)}" is ${browserLayout[property]}, on a phone ${phoneLayout[property]}`,
        ]
      : [];

  const isAbsolute = getComputedStyle(element).position === 'absolute';
  const differenceLists = [
    compareProperty('width'),
    children.flatMap(compareTree),
    compareProperty('height'),
    isAbsolute ? ['left', 'top'].flatMap(compareProperty) : [],
  ];
  return differenceLists.find((differences) => differences.length > 0) ?? [];
}

/** Lays out the app's elements with Yoga, as React Native configures it, and compares each with the browser's layout. */
export async function listLayoutDifferences() {
  const yoga = await loadYoga();
  const config = yoga.Config.create();
  config.setErrata(Errata.All);
  config.setPointScaleFactor(0);

  const root = buildTree(document.querySelector('main'), () => yoga.Node.create(config));
  const { width, height } = getBorderBoxSize(root.element);
  root.node.calculateLayout(width, height);
  return compareTree(root);
}
