import { useMutation } from "@tanstack/react-query";
import { fetchDevices, signOutDevice, signOutOtherDevices } from "../../api/account";
import { confirmAction } from "../../libs/confirmation";
import { createPagedQuery, EPHEMERAL_QUERY, queryClient } from "../../libs/queryClient";
import { showErrorToast, showToast } from "../../libs/toast";
import usePagedQuery from "../usePagedQuery";
import useTranslation from "../useTranslation";

const DEVICES_QUERY = createPagedQuery(["auth", "devices"], fetchDevices, {
  ...EPHEMERAL_QUERY,
  staleTime: 0,
});

export default function useDevices() {
  const { t } = useTranslation();
  const query = usePagedQuery(DEVICES_QUERY);
  const { mutate } = useMutation({
    mutationFn: (sendSignOut) => sendSignOut(),
    onSuccess: () => showToast(t("devices.signedOut")),
    onError: showErrorToast,
    onSettled: () => queryClient.invalidateQueries({ queryKey: DEVICES_QUERY.queryKey }),
  });

  async function confirmSignOut(sendSignOut) {
    const isConfirmed = await confirmAction({
      title: t("auth.signOutTitle"),
      message: t("devices.signOutMessage"),
      confirmLabel: t("auth.signOut"),
      isDestructive: true,
    });
    if (isConfirmed) mutate(sendSignOut);
  }

  return {
    query,
    confirmDeviceSignOut: (deviceId) => confirmSignOut(() => signOutDevice(deviceId)),
    confirmOthersSignOut: () => confirmSignOut(signOutOtherDevices),
  };
}
