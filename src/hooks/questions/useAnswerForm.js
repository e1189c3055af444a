import { useEffect, useEffectEvent, useMemo } from "react";
import { createAnswersInputSchema } from "../../../common/questions";
import { restoreAnswers } from "../../helpers/questions";
import { getDraft, saveDraft } from "../../libs/drafts";
import useSchemaForm from "../useSchemaForm";

/**
 * A form of `{ answers }` to `questions` that keeps each change as the draft `draftKey` and then
 * calls `onEdit`. `refusedWrite` is an outbox write whose answers are being corrected.
 */
export default function useAnswerForm({ draftKey, questions, refusedWrite, photoIds, onEdit }) {
  const schema = useMemo(() => createAnswersInputSchema(questions), [questions]);
  const savedAnswers = getDraft(draftKey) ?? refusedWrite?.request.data.answers;
  const form = useSchemaForm(schema, {
    answers: restoreAnswers(questions, savedAnswers, photoIds),
  });
  const { subscribe } = form;

  const handleChange = useEffectEvent(({ values }) => {
    saveDraft(draftKey, values.answers);
    onEdit?.();
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: (state) => handleChange(state) }),
    [subscribe],
  );

  return { form, clearDraft: () => saveDraft(draftKey, undefined) };
}
