import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import SurveyEditor from "../../components/surveys/SurveyEditor";
import { useQueuedWrite } from "../../hooks/outbox/useQueuedWrites";
import { useSurvey } from "../../hooks/surveys/useSurveys";
import useTranslation from "../../hooks/useTranslation";

function SurveyLoader({ id, children }) {
  return <QueryState query={useSurvey(id)}>{children}</QueryState>;
}

/** Edits the survey `id`, duplicates the survey `copyOf`, or starts a blank one. */
export default function SurveyEditorScreen({ route }) {
  const { t } = useTranslation();
  const { id, copyOf, writeId } = route.params ?? {};
  const refusedWrite = useQueuedWrite(writeId);
  const sourceId = id ?? copyOf;
  return (
    <Screen title={id ? t("surveys.editSurvey") : t("surveys.newSurvey")}>
      {sourceId ? (
        <SurveyLoader id={sourceId}>
          {(survey) =>
            id ? (
              <SurveyEditor survey={survey} refusedWrite={refusedWrite} />
            ) : (
              <SurveyEditor original={survey} />
            )
          }
        </SurveyLoader>
      ) : (
        <SurveyEditor refusedWrite={refusedWrite} />
      )}
    </Screen>
  );
}
