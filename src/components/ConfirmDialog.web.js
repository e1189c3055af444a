import { useEffect, useState } from "react";
import { View } from "react-native";
import useTranslation from "../hooks/useTranslation";
import { setConfirmationHandler } from "../libs/confirmation.web";
import AppText from "./AppText";
import Button from "./Button";
import Dialog from "./Dialog";

/** Shows the questions of `confirmAction`, since `Alert.alert` does nothing in browsers. */
export default function ConfirmDialog() {
  const { t } = useTranslation();
  const [question, setQuestion] = useState(null);
  useEffect(() => setConfirmationHandler(setQuestion), []);
  if (!question) return null;

  function answerQuestion(isConfirmed) {
    setQuestion(null);
    question.resolve(isConfirmed);
  }

  return (
    <Dialog title={question.title} onClose={() => answerQuestion(false)}>
      {Boolean(question.message) && <AppText tone="muted">{question.message}</AppText>}
      <View className="mt-5 flex-row flex-wrap justify-end gap-2">
        <Button
          variant="neutral"
          label={t("common.cancel")}
          onPress={() => answerQuestion(false)}
        />
        <Button
          variant={question.isDestructive ? "danger" : "primary"}
          label={question.confirmLabel}
          onPress={() => answerQuestion(true)}
        />
      </View>
    </Dialog>
  );
}
