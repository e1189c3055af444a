import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import useOpenFolder from "../../hooks/documents/useOpenFolder";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Icon from "../Icon";
import Touchable from "../Touchable";

/** Links to the top level and to each ancestor of the last folder in `path`. */
export default function Breadcrumb({ path }) {
  const { t } = useTranslation();
  const openFolder = useOpenFolder({ replacesCurrent: true });
  const ancestors = [{ id: null, name: t("tabs.documents") }, ...path.slice(0, -1)];
  return (
    <View
      role="navigation"
      aria-label={t("documents.path")}
      className="-mb-3 flex-row flex-wrap items-center px-4"
    >
      {ancestors.map(({ id, name }) => (
        <View key={id} className="flex-row items-center">
          <Touchable
            className="min-h-11 min-w-11 max-w-40 justify-center rounded-lg px-1"
            onPress={() => openFolder(id)}
          >
            <AppText variant="label" tone="brand" align="center" numberOfLines={1}>
              {name}
            </AppText>
          </Touchable>
          <Icon icon={ChevronRight} tone="muted" size={14} isDirectional />
        </View>
      ))}
      <AppText variant="label" numberOfLines={1} className="grow basis-24 px-1 py-3">
        {path.at(-1).name}
      </AppText>
    </View>
  );
}
