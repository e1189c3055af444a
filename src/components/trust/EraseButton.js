import useErasure from "../../hooks/trust/useErasure";
import useTranslation from "../../hooks/useTranslation";
import Button from "../Button";

export default function EraseButton({ user }) {
  const { t } = useTranslation();
  const { confirmErasure, isPending } = useErasure(user);
  return (
    <Button
      isCompact
      variant="danger"
      label={t("erasure.erase")}
      isBusy={isPending}
      onPress={confirmErasure}
    />
  );
}
