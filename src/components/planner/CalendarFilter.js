import ListFilter from "lucide-react-native/icons/list-filter";
import { useState } from "react";
import { useResource } from "../../hooks/planner/useResources";
import useTranslation from "../../hooks/useTranslation";
import Chip from "../Chip";
import ResourceSheet from "./ResourceSheet";

/** Chooses one of BUILT_IN_FILTERS or the id of a resource. */
export default function CalendarFilter({ value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    { id: "all", name: t("common.all") },
    { id: "events", name: t("planner.events") },
    { id: "mine", name: t("planner.myBookings") },
  ];
  const builtInOption = options.find((option) => option.id === value);
  const resource = useResource(builtInOption ? null : value);
  const name = (builtInOption ?? resource)?.name ?? t("planner.resource");
  return (
    <>
      <Chip
        icon={ListFilter}
        label={value === "all" ? t("planner.filter") : name}
        aria-label={`${t("planner.filter")}: ${name}`}
        isSelected={value !== "all"}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ResourceSheet
          title={t("planner.filter")}
          leadingOptions={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
