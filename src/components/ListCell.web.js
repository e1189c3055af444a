import { useImperativeHandle, useLayoutEffect, useRef } from "react";
import { View } from "react-native";

const indexByCell = new WeakMap();

function moveToIndex(cell, index) {
  indexByCell.set(cell, index);
  const siblings = [...cell.parentElement.children].filter((sibling) => sibling !== cell);
  const nextCell = siblings.find((sibling) => indexByCell.get(sibling) >= index) ?? null;
  const previousCell = siblings.findLast((sibling) => indexByCell.get(sibling) < index) ?? null;
  if (cell.nextElementSibling === nextCell || cell.previousElementSibling === previousCell) return;
  const { activeElement } = document;
  cell.parentElement.insertBefore(cell, nextCell);
  if (cell.contains(activeElement)) activeElement.focus({ preventScroll: true });
}

/**
 * FlashList's `CellRendererComponent`. A recycled cell keeps its position in the DOM, which Tab and
 * screen readers follow, so this one moves to the position of its `index`.
 */
export default function ListCell({ ref, index, ...props }) {
  const cellRef = useRef(null);
  useImperativeHandle(ref, () => cellRef.current, []);
  useLayoutEffect(() => moveToIndex(cellRef.current, index), [index]);
  return <View ref={cellRef} {...props} />;
}
