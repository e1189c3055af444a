import { randomUUID } from "node:crypto";
import { normalizeCell } from "./cells.js";

const toKey = (name) =>
  normalizeCell(name)
    .normalize("NFKC")
    .toLowerCase()
    .replace(/(?<=.)\.$/, "");

/**
 * Finds groups by name, ignoring letter case, character width, spacing and a final period, and
 * collects the unknown ones in `newGroups`.
 */
export function createGroupIndex(storedGroups) {
  const groupsByName = new Map(storedGroups.map((group) => [group.name, group]));
  const groupsByKey = new Map(storedGroups.map((group) => [toKey(group.name), group]));
  const newGroups = [];
  // An empty cell must not match a group whose name normalises to nothing, such as "-".
  groupsByKey.delete("");

  const findGroup = (name) => groupsByName.get(name) ?? groupsByKey.get(toKey(name));

  function findOrAddGroup(name) {
    if (!findGroup(name)) {
      const group = { id: randomUUID(), name };
      newGroups.push(group);
      groupsByName.set(name, group);
      groupsByKey.set(toKey(name), group);
    }
    return findGroup(name);
  }

  return { findGroup, findOrAddGroup, newGroups };
}
