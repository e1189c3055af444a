import { View } from "react-native";
import { describeError } from "../../helpers/errorText";
import useTranslation from "../../hooks/useTranslation";
import ActionSheet from "../ActionSheet";
import AppText from "../AppText";
import Button from "../Button";
import ProgressBar from "../ProgressBar";

function Rejection({ name, error }) {
  return (
    <View role="alert" className="rounded-xl bg-danger-tint px-4 py-3">
      <AppText variant="strong" numberOfLines={2}>
        {name}
      </AppText>
      <AppText tone="danger">{describeError(error)}</AppText>
    </View>
  );
}

/**
 * An ActionSheet that shows the status of `preparation`, from `useFilePreparation`, while it has
 * one. The same sheet serves both purposes, because iOS presents only one Modal at a time.
 */
export default function PreparationSheet({ preparation, ...sheetProps }) {
  const { t } = useTranslation();
  const { hasStatus, compression, rejections, dismissStatus } = preparation;
  if (!hasStatus) return <ActionSheet {...sheetProps} />;
  const title = compression ? t("media.compressing") : t("media.notAdded");
  return (
    <ActionSheet title={title} actions={[]} onClose={dismissStatus}>
      <View className="gap-3">
        {rejections.map((rejection, index) => (
          <Rejection key={index} {...rejection} />
        ))}
        {compression && (
          <>
            <AppText numberOfLines={2}>{compression.name}</AppText>
            <ProgressBar label={title} fraction={compression.fraction} />
            <Button variant="neutral" label={t("common.cancel")} onPress={dismissStatus} />
          </>
        )}
      </View>
    </ActionSheet>
  );
}
