import { useState } from "react";
import { useForm } from "react-hook-form";
import { restoreAnswers } from "../../helpers/questions";
import useTranslation from "../../hooks/useTranslation";
import QuestionList from "./QuestionList";

/** `questions` as their audience will see them. Answers can be tried and are not kept. */
export default function QuestionPreview({ questions }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { answers: restoreAnswers(questions) } });
  const [files, setFiles] = useState([]);
  const labelledQuestions = questions.map((question, index) => ({
    ...question,
    text: question.text || t("questions.question", { number: index + 1 }),
    options: question.options.map(
      (option, optionIndex) => option || t("questions.option", { number: optionIndex + 1 }),
    ),
  }));
  const photos = {
    files,
    addFiles: (newFiles) => setFiles([...files, ...newFiles]),
    removeFiles: (removedFiles) => setFiles(files.filter((file) => !removedFiles.includes(file))),
  };
  return <QuestionList form={form} questions={labelledQuestions} photos={photos} />;
}
