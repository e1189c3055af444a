import { useNavigation } from "@react-navigation/native";
import useTranslation from "../../../hooks/useTranslation";
import Button from "../../Button";
import ButtonRow from "../../ButtonRow";
import Notice from "../../Notice";
import Panel from "../../Panel";
import ScrollBody from "../../ScrollBody";
import SectionLabel from "../../SectionLabel";
import LetterPrinter from "../LetterPrinter";

export default function ResultStep({ result: { created, updated } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = { createdCount: created.length, updatedCount: updated.length };
  const hasLetters = created.length > 0;
  return (
    <ScrollBody>
      <Notice tone="success" message={t("staffImport.finished", counts)} />
      {hasLetters && (
        <Panel>
          <SectionLabel>{t("letters.title")}</SectionLabel>
          <LetterPrinter users={created} />
        </Panel>
      )}
      <ButtonRow>
        <Button
          variant={hasLetters ? "neutral" : "primary"}
          label={t("staffImport.showUsers")}
          onPress={() => navigation.replace("AdminUsers")}
        />
      </ButtonRow>
    </ScrollBody>
  );
}
