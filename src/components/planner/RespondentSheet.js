import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { EVENT_ANSWERS } from "../../../common/planner";
import { formatAnswerCount } from "../../helpers/planner/text";
import useRespondents from "../../hooks/planner/useRespondents";
import useTranslation from "../../hooks/useTranslation";
import EmptyState from "../EmptyState";
import FilterChips from "../FilterChips";
import PagedList from "../PagedList";
import PersonRow from "../people/PersonRow";
import Sheet from "../Sheet";

const renderPerson = (person) => <PersonRow person={person} />;

export default function RespondentSheet({ event, onClose }) {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState("going");
  const query = useRespondents(event.id, answer);
  const options = EVENT_ANSWERS.map((value) => ({ value, label: formatAnswerCount(event, value) }));
  return (
    <Sheet isTall title={t("planner.answers")} onClose={onClose}>
      <FilterChips
        label={t("planner.answers")}
        options={options}
        value={answer}
        onChange={setAnswer}
      />
      <PagedList
        query={query}
        renderItem={renderPerson}
        empty={<EmptyState icon={Users} title={t("planner.noRespondents")} />}
      />
    </Sheet>
  );
}
