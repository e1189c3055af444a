import { useFormState } from "react-hook-form";
import useTranslation from "../../hooks/useTranslation";
import Notice from "../Notice";

/** Says beside the submit button why it failed, since the marked field may be far above it. */
export default function SubmitError({ form }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  if (Object.keys(errors).length === 0) return null;
  const formError = errors.answers?.type === "no_answers" ? errors.answers : errors.root;
  return <Notice tone="danger" message={formError?.message ?? t("questions.checkMarked")} />;
}
