import { StyleSheet } from 'react-native';

// Finds the two flexbox patterns that phones lay out differently from a browser.

function getStyle(node) {
  return StyleSheet.flatten(node.props.style) ?? {};
}

function listElements(nodes) {
  return (nodes ?? []).filter((node) => typeof node !== 'string');
}

function getText(node): string {
  return typeof node === 'string' ? node : (node.children ?? []).map(getText).join(' ');
}

function canGrow(style) {
  return style.flexGrow > 0 || style.flex > 0;
}

function isSizedByContent(style, parent) {
  if (style.width !== undefined || style.position === 'absolute') return false;
  const alignment = style.alignSelf ?? parent.style.alignItems ?? 'stretch';
  const fillsParent =
    parent.style.flexDirection === 'row' ? canGrow(style) : alignment === 'stretch';
  return !fillsParent || parent.isContentSized;
}

function hasLoneFlexibleChild(childStyles) {
  const [first, second] = childStyles.filter((style) => canGrow(style) || style.flexShrink > 0);
  return !second && first?.flexGrow > 0 && first.flexShrink > 0;
}

function listNodeFaults(node, parent): string[] {
  const style = getStyle(node);
  const isContentSized = isSizedByContent(style, parent);
  const children = listElements(node.children);
  const childStyles = children.map(getStyle);
  const faults = [];

  // Yoga widens such a row to all the available width.
  if (style.flexDirection === 'row' && isContentSized && childStyles.some(canGrow)) {
    faults.push(`A content-sized row has a growing child: ${getText(node)}`);
  }
  // Yoga replaces the flexBasis of such a child with 0, so the row never wraps.
  if (style.flexWrap === 'wrap' && hasLoneFlexibleChild(childStyles)) {
    faults.push(`A wrapping row's only flexible child both grows and shrinks: ${getText(node)}`);
  }
  return faults.concat(
    ...children.map((child) => listNodeFaults(child, { style, isContentSized })),
  );
}

/** `tree` is the result of `screen.toJSON()`. */
export function listYogaFaults(tree) {
  return listElements([tree].flat()).flatMap((root) =>
    listNodeFaults(root, { style: {}, isContentSized: false }),
  );
}
