import { useNavigation } from "@react-navigation/native";
import dayjs from "dayjs";
import { useState } from "react";
import { surveyEditorSchema } from "../../../common/surveys";
import { createId } from "../../helpers/ids";
import { createBlankQuestion } from "../../helpers/questions";
import { confirmAction } from "../../libs/confirmation";
import { submitWrite } from "../../libs/outbox";
import { showWriteToast } from "../../libs/toast";
import useDiscardGuard from "../useDiscardGuard";
import useSchemaForm from "../useSchemaForm";
import useTranslation from "../useTranslation";
import { createSurveyWrite } from "./surveyWrites";

const DEFAULT_DURATION_DAYS = 14;

/** The values of `template`, or of a blank survey without one. */
function getInitialValues(template = {}, closesAt) {
  return {
    title: template.title ?? "",
    description: template.description ?? "",
    audienceGroupIds: template.audienceGroupIds ?? [],
    closesAt: closesAt ?? dayjs().add(DEFAULT_DURATION_DAYS, "day").startOf("hour").toISOString(),
    anonymous: template.anonymous ?? true,
    showResults: template.showResults ?? false,
    questions: template.questions ?? [createBlankQuestion(createId(), "single")],
  };
}

/** Edits `survey`, or creates one: as a copy of `original`, from `refusedWrite`, or blank. */
export default function useSurveyEditor({ survey, original, refusedWrite }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [id] = useState(() => survey?.id ?? createId());
  const [initialValues] = useState(() => {
    const savedValues = refusedWrite?.request.data ?? survey;
    return getInitialValues(savedValues ?? original, savedValues?.closesAt);
  });
  const form = useSchemaForm(surveyEditorSchema, initialValues);
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  async function submitSurvey(data) {
    const request = survey
      ? { method: "PATCH", url: `/surveys/${id}`, data }
      : { method: "POST", url: "/surveys", data: { ...data, id } };
    const write = createSurveyWrite({ id, title: data.title }, request, {
      editRoute: { name: "SurveyEditor", params: { id: survey?.id } },
    });
    const outcome = await submitWrite(write, { replacesId: refusedWrite?.id });
    showWriteToast(outcome, data.state === "open" ? t("surveys.opened") : t("common.saved"));
    allowLeaving();
    if (survey) navigation.goBack();
    else navigation.popTo("Surveys", { filter: data.state ?? "draft" });
  }

  async function confirmOpening(values) {
    const isConfirmed = await confirmAction({
      title: t("surveys.openTitle"),
      message: t("errors.survey_frozen"),
      confirmLabel: t("surveys.openNow"),
    });
    if (isConfirmed) await submitSurvey({ ...values, state: "open" });
  }

  return {
    form,
    saveSurvey: form.createSubmitHandler(submitSurvey),
    openSurvey: form.createSubmitHandler(confirmOpening),
  };
}
