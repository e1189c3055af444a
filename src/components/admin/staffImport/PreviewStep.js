import { useState } from "react";
import { View } from "react-native";
import { describeError } from "../../../helpers/errorText";
import { formatNumber } from "../../../helpers/format";
import useTranslation from "../../../hooks/useTranslation";
import AppText from "../../AppText";
import Button from "../../Button";
import FilterChips from "../../FilterChips";
import Notice from "../../Notice";
import PreviewTable from "./PreviewTable";

/** The effects of the import that its rows do not make obvious. */
function PreviewNotes({ preview }) {
  const { t } = useTranslation();
  const { created, updated, unchanged, columns, newGroupNames } = preview;
  const ignoredHeaders = columns
    .filter(({ field, header }) => header && !field)
    .map(({ header }) => header);
  const adminCount = [...created, ...updated.filter(({ previous }) => previous.role)].filter(
    ({ role }) => role === "admin",
  ).length;
  const deactivatedCount = [...updated, ...unchanged].filter((user) => user.isDeactivated).length;
  const notes = [
    deactivatedCount > 0 && t("staffImport.deactivated", { count: deactivatedCount }),
    newGroupNames.length > 0 &&
      t("staffImport.newGroups", { count: newGroupNames.length, names: newGroupNames.join(", ") }),
    ignoredHeaders.length > 0 &&
      t("staffImport.ignoredColumns", { names: ignoredHeaders.join(", ") }),
  ];
  return (
    <>
      {adminCount > 0 && (
        <Notice tone="warning" message={t("staffImport.newAdmins", { count: adminCount })} />
      )}
      {notes.filter(Boolean).map((note) => (
        <AppText key={note} variant="small" tone="muted" numberOfLines={2}>
          {note}
        </AppText>
      ))}
    </>
  );
}

export default function PreviewStep({ staffImport, onEditMapping }) {
  const { t } = useTranslation();
  const { previewQuery, importMutation } = staffImport;
  const preview = previewQuery.data;
  const [chosenList, setChosenList] = useState(null);
  const listOptions = [
    ["problems", t("staffImport.problems")],
    ["created", t("staffImport.created")],
    ["updated", t("staffImport.updated")],
    ["unchanged", t("staffImport.unchanged")],
  ]
    .filter(([value]) => preview[value].length > 0)
    .map(([value, name]) => ({ value, label: `${name} · ${formatNumber(preview[value].length)}` }));
  const list = listOptions.find(({ value }) => value === chosenList) ?? listOptions[0];
  const hasProblems = preview.problems.length > 0;
  const changeCount = preview.created.length + preview.updated.length;

  return (
    <>
      <FilterChips
        isFullWidth
        label={t("staffImport.preview")}
        options={listOptions}
        value={list.value}
        onChange={setChosenList}
      />
      <PreviewTable
        key={list.value}
        label={list.label}
        query={previewQuery}
        entries={preview[list.value]}
      />
      <View className="gap-2 border-t border-border bg-surface px-4 py-3">
        {hasProblems ? (
          <Notice tone="danger" message={t("staffImport.fixProblems")} />
        ) : (
          <PreviewNotes preview={preview} />
        )}
        {!hasProblems && changeCount === 0 && (
          <Notice tone="success" message={t("staffImport.nothingToDo")} />
        )}
        {importMutation.isError && (
          <Notice tone="danger" message={describeError(importMutation.error)} />
        )}
        <View className="flex-row flex-wrap justify-between gap-2">
          <Button
            isCompact
            variant="neutral"
            label={t("staffImport.editMapping")}
            onPress={onEditMapping}
          />
          {!hasProblems && changeCount > 0 && (
            <Button
              isCompact
              label={t("staffImport.apply", { count: changeCount })}
              disabled={previewQuery.isPlaceholderData}
              onPress={() => importMutation.mutate()}
            />
          )}
        </View>
      </View>
    </>
  );
}
