import Send from "lucide-react-native/icons/send";
import { useUnsentWrites } from "../../hooks/outbox/useQueuedWrites";
import useTranslation from "../../hooks/useTranslation";
import FrozenWhileCovered from "../FrozenWhileCovered";
import MenuRow from "../MenuRow";

/** A component of its own, so that a write on any screen does not render the whole menu. */
export default function OutboxRow({ onPress }) {
  const { t } = useTranslation();
  const unsentCount = useUnsentWrites().length;
  return (
    <FrozenWhileCovered>
      <MenuRow
        icon={Send}
        label={t("outbox.title")}
        hint={t("outbox.hint")}
        count={unsentCount}
        onPress={onPress}
      />
    </FrozenWhileCovered>
  );
}
