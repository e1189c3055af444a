import { View } from "react-native";
import { describeError } from "../../helpers/errorText";
import { useLetterIssuing } from "../../hooks/admin/useWelcomeLetters";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import Notice from "../Notice";
import LetterPrinter from "./LetterPrinter";
import PasswordProgress from "./PasswordProgress";

/** Issues and prints new letters for `scope`, a `{ groupIds?, userIds? }`. `children` choose it. */
export default function LetterIssuer({ scope, disabled, onIssue, children }) {
  const { t } = useTranslation();
  const { mutate, data, error, isPending } = useLetterIssuing(onIssue);
  if (isPending) return <PasswordProgress label={t("letters.issuing")} />;
  if (data?.letters.length > 0) return <LetterPrinter users={data.letters} />;
  return (
    <View className="gap-3">
      <AppText tone="muted">{t("letters.explanation")}</AppText>
      {children}
      {data && <Notice tone="success" message={t("letters.noneNeeded")} />}
      {error && <Notice tone="danger" message={describeError(error)} />}
      <ButtonRow>
        <Button label={t("letters.issue")} disabled={disabled} onPress={() => mutate(scope)} />
      </ButtonRow>
    </View>
  );
}
