import ListChecks from "lucide-react-native/icons/list-checks";
import Plus from "lucide-react-native/icons/plus";
import EmptyState from "../../components/EmptyState";
import FilterChips from "../../components/FilterChips";
import FloatingButton, { FLOATING_BUTTON_CLEARANCE } from "../../components/FloatingButton";
import QueuedWriteList from "../../components/outbox/QueuedWriteList";
import PagedList from "../../components/PagedList";
import Screen from "../../components/Screen";
import SurveyCard from "../../components/surveys/SurveyCard";
import { useHasRole } from "../../hooks/people/useCurrentUser";
import { SURVEY_CHANGE_KIND } from "../../hooks/surveys/surveyWrites";
import { useQueuedResponses, useSurveys } from "../../hooks/surveys/useSurveys";
import useTranslation from "../../hooks/useTranslation";

const isSurveyChange = (write) => write.kind === SURVEY_CHANGE_KIND;

export default function SurveysScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isEditor = useHasRole("editor");
  const filters = [
    { value: "open", label: t("surveys.filterOpen"), emptyHint: t("surveys.emptyOpenHint") },
    { value: "closed", label: t("surveys.filterClosed"), emptyHint: t("surveys.emptyClosedHint") },
    isEditor && {
      value: "draft",
      label: t("surveys.filterDrafts"),
      emptyHint: t("surveys.emptyDraftsHint"),
    },
  ].filter(Boolean);
  const filter = filters.find(({ value }) => value === route.params?.filter) ?? filters[0];
  const query = useSurveys(filter.value);
  const queuedResponses = useQueuedResponses();

  return (
    <Screen title={t("surveys.title")}>
      <FilterChips
        label={t("questions.view")}
        options={filters}
        value={filter.value}
        onChange={(value) => navigation.setParams({ filter: value })}
      />
      {isEditor && (
        <FloatingButton
          icon={Plus}
          label={t("surveys.newSurvey")}
          onPress={() => navigation.navigate("SurveyEditor")}
        />
      )}
      <PagedList
        query={query}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        header={<QueuedWriteList isMatch={isSurveyChange} className="mx-4 mt-3" />}
        empty={
          <EmptyState icon={ListChecks} title={t("surveys.emptyTitle")} hint={filter.emptyHint} />
        }
        renderItem={(survey) => (
          <SurveyCard survey={survey} queuedResponse={queuedResponses.get(survey.id)} />
        )}
      />
    </Screen>
  );
}
