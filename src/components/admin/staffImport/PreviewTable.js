import { View } from "react-native";
import {
  describeImportProblem,
  formatFieldName,
  formatLanguage,
  formatRole,
} from "../../../helpers/adminText";
import useLayout from "../../../hooks/useLayout";
import useTranslation from "../../../hooks/useTranslation";
import AppText from "../../AppText";
import LabelWithHint from "../../LabelWithHint";
import DataTable, { TextCell } from "../DataTable";

const DETAIL_FIELDS = ["role", "groupNames", "preferredLanguage", "email"];
const VALUE_FORMATTERS = {
  role: formatRole,
  groupNames: (names) => names.join(", "),
  preferredLanguage: formatLanguage,
};

const formatValue = (field, value) => value && (VALUE_FORMATTERS[field]?.(value) ?? value);

/** What the import does with `entry`: its problem, its changes, or its values. */
function EntryDetails({ entry }) {
  const { t } = useTranslation();
  if (entry.code) {
    return (
      <AppText variant="small" tone="danger">
        {describeImportProblem(entry)}
      </AppText>
    );
  }
  if (!entry.previous) {
    const values = DETAIL_FIELDS.map((field) => formatValue(field, entry[field]));
    return <AppText variant="small">{values.filter(Boolean).join(" · ")}</AppText>;
  }
  return Object.entries(entry.previous).map(([field, previousValue]) => (
    <AppText key={field} variant="small">
      {t("staffImport.change", {
        field: formatFieldName(field === "groupNames" ? "groups" : field),
        before: formatValue(field, previousValue) || "–",
        after: formatValue(field, entry[field]) || "–",
      })}
    </AppText>
  ));
}

/** One list of an import's preview. `query` is the preview's. */
export default function PreviewTable({ label, query, entries }) {
  const { t } = useTranslation();
  const { hasRail } = useLayout();
  const columns = [
    {
      title: t("staffImport.row"),
      width: 48,
      renderCell: (entry) => <TextCell>{entry.row}</TextCell>,
    },
    {
      title: t("common.name"),
      renderCell: (entry) => (
        <View className="py-1">
          <View className="flex-row">
            <LabelWithHint label={entry.displayName ?? "–"} hint={entry.username} />
          </View>
          {!hasRail && <EntryDetails entry={entry} />}
        </View>
      ),
    },
    {
      title: t("staffImport.details"),
      flex: 2,
      isSecondary: true,
      renderCell: (entry) => (
        <View className="py-1">
          <EntryDetails entry={entry} />
        </View>
      ),
    },
  ];
  return (
    <DataTable
      label={label}
      query={query}
      items={entries}
      columns={columns}
      keyExtractor={(entry, index) => String(index)}
    />
  );
}
