import { View } from "react-native";
import { joinClasses } from "../../helpers/classNames";
import useLayout from "../../hooks/useLayout";
import AppText from "../AppText";
import { ChoiceMark } from "../ChoiceRow";
import LabelWithHint from "../LabelWithHint";
import PagedList from "../PagedList";
import Touchable from "../Touchable";

const getCellStyle = ({ width, flex = 1 }) => (width ? { width } : { flex });

export function TextCell({ tone = "muted", children }) {
  return (
    <AppText variant="small" tone={tone} numberOfLines={2}>
      {children || "–"}
    </AppText>
  );
}

/** The cell that opens a row's entity. `children`, such as an avatar, stand before the label. */
export function LinkCell({ label, hint, onPress, children }) {
  return (
    <Touchable className="min-h-12 flex-row items-center gap-3 rounded-xl" onPress={onPress}>
      {children}
      <LabelWithHint label={label} hint={hint} numberOfLines={2} numberOfHintLines={1} />
    </Touchable>
  );
}

export function CheckboxCell({ label, isChecked, onChange }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      className="h-11 w-11 items-center justify-center rounded-xl"
      onPress={() => onChange(!isChecked)}
    >
      <ChoiceMark isChecked={isChecked} />
    </Touchable>
  );
}

/**
 * A virtualised table under a fixed header. Each of `columns` is `{ title, renderCell(item), flex?,
 * width?, isSecondary?, header? }`; phones omit the secondary ones, and `header` replaces the title.
 * Other properties go to the PagedList.
 */
export default function DataTable({ label, columns, isRowSelected, ...listProps }) {
  const { hasRail } = useLayout();
  const visibleColumns = columns.filter((column) => hasRail || !column.isSecondary);
  const rowClasses = joinClasses(
    "flex-row items-center border-b border-border px-4",
    hasRail ? "gap-4" : "gap-2",
  );
  const hasRows = (listProps.items ?? listProps.query.data)?.length > 0;

  const renderRow = (item) => (
    <View
      role="row"
      className={joinClasses(
        rowClasses,
        "min-h-14 py-1",
        isRowSelected?.(item) ? "bg-tint" : "bg-surface web:hover:bg-field",
      )}
    >
      {visibleColumns.map((column) => (
        <View key={column.title} role="cell" style={getCellStyle(column)}>
          {column.renderCell(item)}
        </View>
      ))}
    </View>
  );

  return (
    <View
      {...(hasRows && { role: "table", "aria-label": label })}
      className="flex-1 border-t border-border bg-surface"
    >
      {hasRows && (
        <View role="row" className={joinClasses(rowClasses, "min-h-11 bg-field")}>
          {visibleColumns.map((column) => (
            <View key={column.title} role="columnheader" style={getCellStyle(column)}>
              {column.header ?? (
                <AppText variant="tag" tone="muted" numberOfLines={1} className="uppercase">
                  {column.title}
                </AppText>
              )}
            </View>
          ))}
        </View>
      )}
      <PagedList
        isFullWidth
        role={hasRows ? "rowgroup" : undefined}
        tabIndex={0}
        renderItem={renderRow}
        {...listProps}
      />
    </View>
  );
}
