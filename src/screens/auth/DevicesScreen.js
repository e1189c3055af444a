import { View } from "react-native";
import AppText from "../../components/AppText";
import DeviceRow from "../../components/auth/DeviceRow";
import Button from "../../components/Button";
import PagedList from "../../components/PagedList";
import Screen from "../../components/Screen";
import useDevices from "../../hooks/auth/useDevices";
import useSignOut from "../../hooks/auth/useSignOut";
import useTranslation from "../../hooks/useTranslation";

export default function DevicesScreen() {
  const { t } = useTranslation();
  const { query, confirmDeviceSignOut, confirmOthersSignOut } = useDevices();
  const confirmSignOut = useSignOut();
  return (
    <Screen title={t("devices.title")}>
      <PagedList
        query={query}
        header={
          <View className="items-start gap-3 p-4">
            <AppText tone="muted">{t("devices.hint")}</AppText>
            {query.data?.length > 1 && (
              <Button
                variant="danger"
                isCompact
                label={t("devices.signOutOthers")}
                onPress={confirmOthersSignOut}
              />
            )}
          </View>
        }
        renderItem={(device) => (
          <DeviceRow
            device={device}
            onSignOut={device.isCurrent ? confirmSignOut : () => confirmDeviceSignOut(device.id)}
          />
        )}
      />
    </Screen>
  );
}
