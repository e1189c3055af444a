import Building from "lucide-react-native/icons/building";
import ChartPie from "lucide-react-native/icons/chart-pie";
import DoorOpen from "lucide-react-native/icons/door-open";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Flag from "lucide-react-native/icons/flag";
import MailOpen from "lucide-react-native/icons/mail-open";
import Megaphone from "lucide-react-native/icons/megaphone";
import ScrollText from "lucide-react-native/icons/scroll-text";
import UserRound from "lucide-react-native/icons/user-round";
import Users from "lucide-react-native/icons/users";

export const ADMIN_OVERVIEW = { screen: "Admin", icon: ChartPie, labelKey: "admin.overview" };

/** The console's navigation. A new section is a row here and a screen inside `ConsoleScreen`. */
export const ADMIN_SECTIONS = [
  { screen: "AdminUsers", icon: UserRound, labelKey: "admin.users", hintKey: "admin.usersHint" },
  {
    screen: "AdminImport",
    icon: FileSpreadsheet,
    labelKey: "staffImport.title",
    hintKey: "staffImport.hint",
  },
  { screen: "AdminLetters", icon: MailOpen, labelKey: "letters.title", hintKey: "letters.hint" },
  { screen: "AdminGroups", icon: Users, labelKey: "admin.groups", hintKey: "admin.groupsHint" },
  {
    screen: "AdminChannels",
    icon: Megaphone,
    labelKey: "admin.channels",
    hintKey: "admin.channelsHint",
  },
  {
    screen: "AdminResources",
    icon: DoorOpen,
    labelKey: "admin.resources",
    hintKey: "admin.resourcesHint",
  },
  {
    screen: "AdminCompany",
    icon: Building,
    labelKey: "admin.company",
    hintKey: "admin.companyHint",
  },
  { screen: "AdminReports", icon: Flag, labelKey: "reports.title", hintKey: "reports.hint" },
  { screen: "AdminAudit", icon: ScrollText, labelKey: "admin.audit", hintKey: "admin.auditHint" },
];
