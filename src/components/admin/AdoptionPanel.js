import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useUserCount } from "../../hooks/admin/useAdminQueries";
import useTranslation from "../../hooks/useTranslation";
import Button from "../Button";
import Notice from "../Notice";
import Panel from "../Panel";
import RateDonut from "../RateDonut";

/** How many members of `everyone` have signed in, and the next steps of a rollout. */
export default function AdoptionPanel({ everyone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lockedCount = useUserCount({ status: "locked" });
  const { signedInCount, memberCount } = everyone;
  const showUsers = (status) => navigation.navigate("AdminUsers", { status });
  return (
    <Panel>
      <RateDonut
        label={t("admin.signedIn")}
        hint={t("admin.signedInRatio", { signedInCount, memberCount })}
        count={signedInCount}
        total={memberCount}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          isCompact
          label={t("admin.newUser")}
          onPress={() => navigation.navigate("AdminNewUser")}
        />
        {signedInCount < memberCount && (
          <Button
            isCompact
            variant="secondary"
            label={t("admin.showNeverSignedIn")}
            onPress={() => showUsers("neverSignedIn")}
          />
        )}
        {lockedCount > 0 && (
          <Button
            isCompact
            variant="danger"
            label={t("admin.lockedCount", { count: lockedCount })}
            onPress={() => showUsers("locked")}
          />
        )}
      </View>
      {memberCount === 1 && (
        <Notice message={t("admin.firstStepsHint")}>
          <Button
            isCompact
            variant="neutral"
            label={t("admin.startImport")}
            onPress={() => navigation.navigate("AdminImport")}
          />
        </Notice>
      )}
    </Panel>
  );
}
