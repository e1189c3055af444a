import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { View } from "react-native";
import { formatDate } from "../../helpers/format";
import { useAcknowledgements } from "../../hooks/news/useReach";
import useTranslation from "../../hooks/useTranslation";
import EmptyState from "../EmptyState";
import FilterChips from "../FilterChips";
import PagedList from "../PagedList";
import PersonRow from "../people/PersonRow";

function renderPerson(person) {
  const hint = person.acknowledgedAt && formatDate(person.acknowledgedAt, "dateTime");
  return (
    <View className="mx-4">
      <PersonRow person={person} hint={hint} />
    </View>
  );
}

/** Who has confirmed a must-read post and who has not, below `header`. */
export default function AcknowledgementList({ postId, header }) {
  const { t } = useTranslation();
  const [state, setState] = useState("acknowledged");
  const options = [
    { value: "acknowledged", label: t("news.reach.acknowledged") },
    { value: "pending", label: t("news.reach.pending") },
  ];
  return (
    <PagedList
      query={useAcknowledgements(postId, state)}
      header={
        <View className="gap-3 px-4 pt-4">
          {header}
          <View className="overflow-hidden rounded-t-2xl">
            <FilterChips
              label={t("news.status")}
              options={options}
              value={state}
              onChange={setState}
            />
          </View>
        </View>
      }
      empty={<EmptyState icon={Users} title={t("people.noneFound")} />}
      renderItem={renderPerson}
    />
  );
}
