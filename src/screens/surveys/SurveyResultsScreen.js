import Download from "lucide-react-native/icons/download";
import IconButton from "../../components/IconButton";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import SurveyResults from "../../components/surveys/SurveyResults";
import { useHasRole } from "../../hooks/people/useCurrentUser";
import { useSurvey, useSurveyResults } from "../../hooks/surveys/useSurveys";
import useTranslation from "../../hooks/useTranslation";
import { downloadExport } from "../../libs/downloadExport";

export default function SurveyResultsScreen({ route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const surveyQuery = useSurvey(id);
  const resultsQuery = useSurveyResults(id);
  const canExport = useHasRole("editor") && Boolean(surveyQuery.data?.canSeeResults);
  const exportButton = (
    <IconButton
      icon={Download}
      label={t("common.exportCsv")}
      onPress={() => downloadExport(`/surveys/${id}/results.csv`, surveyQuery.data.title)}
    />
  );
  return (
    <Screen title={t("surveys.results")} end={canExport && exportButton}>
      <QueryState query={surveyQuery}>
        {(survey) => (
          <QueryState query={resultsQuery}>
            {(results) => <SurveyResults survey={survey} results={results} />}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
