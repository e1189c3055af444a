import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { View } from "react-native";
import { USER_STATUS_FILTERS } from "../../../common/admin";
import { ROLES } from "../../../common/people";
import { formatRole, formatUserStatus } from "../../helpers/adminText";
import { formatGroupName } from "../../helpers/format";
import { useGroup } from "../../hooks/people/useGroups";
import useTranslation from "../../hooks/useTranslation";
import Chip from "../Chip";
import OptionSheet from "../OptionSheet";
import ChipBar from "./ChipBar";
import GroupSheet from "./GroupSheet";

function FilterChip({ label, text, onPress }) {
  return (
    <Chip
      label={text ?? label}
      aria-label={text ? `${label}: ${text}` : label}
      endIcon={ChevronDown}
      isSelected={Boolean(text)}
      onPress={onPress}
    />
  );
}

function SelectedGroupChip({ groupId, ...props }) {
  const group = useGroup(groupId);
  return <FilterChip text={group ? formatGroupName(group) : "…"} {...props} />;
}

function OptionFilter({ label, values, formatValue, value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = values.map((option) => ({ value: option, label: formatValue(option) }));
  return (
    <>
      <FilterChip
        label={label}
        text={value && formatValue(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={[{ value: "", label: t("common.all") }, ...options]}
          value={value ?? ""}
          onChange={(option) => onChange(option || undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function GroupFilter({ value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const chipProps = { label: t("admin.group"), onPress: () => setIsOpen(true) };
  return (
    <>
      {value ? <SelectedGroupChip groupId={value} {...chipProps} /> : <FilterChip {...chipProps} />}
      {isOpen && (
        <GroupSheet
          title={t("admin.group")}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Changes `filter` through `onChange(changes)`. */
export default function UserFilters({ filter, isGroupFixed, onChange }) {
  const { t } = useTranslation();
  return (
    <View className="bg-surface pb-2">
      <ChipBar>
        <OptionFilter
          label={t("admin.status")}
          values={USER_STATUS_FILTERS}
          formatValue={formatUserStatus}
          value={filter.status}
          onChange={(status) => onChange({ status })}
        />
        <OptionFilter
          label={t("adminFields.role")}
          values={ROLES}
          formatValue={formatRole}
          value={filter.role}
          onChange={(role) => onChange({ role })}
        />
        {!isGroupFixed && (
          <GroupFilter value={filter.groupId} onChange={(groupId) => onChange({ groupId })} />
        )}
      </ChipBar>
    </View>
  );
}
