import camelCase from 'lodash/camelCase';
import upperFirst from 'lodash/upperFirst';
import {
  Align,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  type Node,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

const EDGES_BY_NAME = { left: Edge.Left, right: Edge.Right, top: Edge.Top, bottom: Edge.Bottom };

function createStyleReader(element: Element) {
  const styleMap = element.computedStyleMap();
  const getValue = (property: string) => String(styleMap.get(property));
  return {
    getValue,
    /** Returns "FlexStart" for "flex-start". */
    getEnumKey: (property: string) => upperFirst(camelCase(getValue(property))),
    /** Returns points or a percentage, and undefined for a keyword. */
    getLength(property: string) {
      const value = getValue(property);
      if (value.endsWith('px')) return parseFloat(value);
      return value.endsWith('%') ? value : undefined;
    },
  };
}

/** Copies the styles that lay out the content of `element` to `node`. */
export function applyContainerStyle(node: Node, element: Element) {
  const { getValue, getEnumKey, getLength } = createStyleReader(element);
  node.setFlexDirection(FlexDirection[getEnumKey('flex-direction')]);
  node.setFlexWrap(Wrap[getEnumKey('flex-wrap')] ?? Wrap.NoWrap);
  node.setJustifyContent(Justify[getEnumKey('justify-content')] ?? Justify.FlexStart);
  node.setAlignItems(Align[getEnumKey('align-items')] ?? Align.Stretch);
  node.setAlignContent(Align[getEnumKey('align-content')] ?? Align.Stretch);
  node.setGap(Gutter.Row, getLength('row-gap'));
  node.setGap(Gutter.Column, getLength('column-gap'));
  if (getValue('overflow').includes('auto')) node.setOverflow(Overflow.Scroll);
  for (const [edgeName, edge] of Object.entries(EDGES_BY_NAME)) {
    node.setPadding(edge, getLength(`padding-${edgeName}`));
    if (getValue(`border-${edgeName}-style`) !== 'none')
      node.setBorder(edge, getLength(`border-${edgeName}-width`));
  }
}

/** Copies the styles that size and position `element` within its parent to `node`. */
export function applyItemStyle(node: Node, element: HTMLElement) {
  const { getValue, getEnumKey, getLength } = createStyleReader(element);
  // A browser shrinks text by default, and a phone does not. In development, a class is named after its property.
  const declaresShrink = /r-flex(Shrink)?-/.test(element.classList.value) || element.style.flexShrink !== '';
  node.setFlexShrink(declaresShrink ? Number(getValue('flex-shrink')) : 0);
  node.setFlexGrow(Number(getValue('flex-grow')));
  node.setFlexBasis(getValue('flex-basis') === '0%' ? 0 : getLength('flex-basis'));
  node.setAlignSelf(Align[getEnumKey('align-self')]);
  node.setWidth(getLength('width'));
  node.setHeight(getLength('height'));
  node.setMinWidth(getLength('min-width') || undefined);
  node.setMinHeight(getLength('min-height') || undefined);
  node.setMaxWidth(getLength('max-width'));
  node.setMaxHeight(getLength('max-height'));
  const [ratioWidth, ratioHeight] = getValue('aspect-ratio').split('/').map(Number);
  node.setAspectRatio(ratioWidth / ratioHeight);
  if (getValue('position') === 'absolute') node.setPositionType(PositionType.Absolute);
  for (const [edgeName, edge] of Object.entries(EDGES_BY_NAME)) {
    node.setMargin(edge, getLength(`margin-${edgeName}`) ?? 'auto');
    node.setPosition(edge, getLength(edgeName));
  }
}
