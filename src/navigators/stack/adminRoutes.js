import createLazyScreen from "./createLazyScreen";

/** Rows of `[name, path, parent]`. Each screen is the export `<name>Screen`. */
const SCREENS = [
  ["Admin", "admin", "More"],
  ["AdminUsers", "admin/users", "Admin"],
  ["AdminNewUser", "admin/users/new", "AdminUsers"],
  ["AdminUser", "admin/users/:id", "AdminUsers"],
  ["AdminImport", "admin/import", "Admin"],
  ["AdminLetters", "admin/letters", "Admin"],
  ["AdminGroups", "admin/groups", "Admin"],
  ["AdminGroup", "admin/groups/:id", "AdminGroups"],
  ["AdminChannels", "admin/channels", "Admin"],
  ["AdminChannel", "admin/channel/:id?", "AdminChannels"],
  ["AdminResources", "admin/resources", "Admin"],
  ["AdminResource", "admin/resource/:id?", "AdminResources"],
  ["AdminCompany", "admin/company", "Admin"],
  ["AdminReports", "admin/reports", "Admin"],
  ["AdminAudit", "admin/audit", "Admin"],
];

export default SCREENS.map(([name, path, parent]) => ({
  name,
  path,
  parent,
  minimumRole: "admin",
  component: createLazyScreen(`${name}Screen`),
}));
