import { View } from "react-native";
import { joinDetails } from "../../helpers/format";
import { useItemWrites } from "../../hooks/documents/writes";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import LabelWithHint from "../LabelWithHint";
import MenuButton from "../MenuButton";
import WriteStatus from "../outbox/WriteStatus";
import Touchable from "../Touchable";

function QueuedChange({ write, title }) {
  const { t } = useTranslation();
  const kindLabel = t(`writeKinds.${write.kind}`);
  return (
    <View className="gap-1 px-3 pb-3">
      <AppText variant="small" tone="muted">
        {write.summary === title ? kindLabel : `${kindLabel} · ${write.summary}`}
      </AppText>
      <WriteStatus write={write} />
    </View>
  );
}

/** A folder, document or version with its menu and queued changes. `details` form its second line. */
export default function ItemRow({ itemId, icon, title, details, actions, onPress, children }) {
  const { t } = useTranslation();
  const writes = useItemWrites(itemId);
  const Content = onPress ? Touchable : View;
  return (
    <View className="mx-4 mt-2 rounded-xl bg-surface">
      <View className="flex-row items-center pe-1">
        <Content
          className="min-h-16 flex-1 flex-row items-center gap-3 rounded-xl bg-surface px-3 py-2"
          onPress={onPress}
        >
          {icon}
          <LabelWithHint label={title} hint={joinDetails(...details)} numberOfLines={2} />
        </Content>
        <MenuButton
          tone="muted"
          title={title}
          label={t("documents.actionsFor", { name: title })}
          actions={actions}
        />
      </View>
      {children}
      {writes.map((write) => (
        <QueuedChange key={write.id} write={write} title={title} />
      ))}
    </View>
  );
}
