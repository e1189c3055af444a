import { useMutation } from "@tanstack/react-query";
import { fetchReports, resolveReport } from "../../api/trust";
import { confirmAction } from "../../libs/confirmation";
import { createPagedQuery, EPHEMERAL_QUERY, queryClient } from "../../libs/queryClient";
import { showErrorToast, showToast } from "../../libs/toast";
import usePagedQuery from "../usePagedQuery";
import useTranslation from "../useTranslation";

const REPORTS_KEY = ["trust", "reports"];

export function useReports() {
  return usePagedQuery(createPagedQuery(REPORTS_KEY, fetchReports, EPHEMERAL_QUERY));
}

export function useReportResolution(reportId) {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: (state) => resolveReport(reportId, state),
    onSuccess: () => showToast(t("reports.resolved")),
    onError: showErrorToast,
    onSettled() {
      queryClient.invalidateQueries({ queryKey: REPORTS_KEY });
    },
  });

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: t("reports.removeTitle"),
      message: t("reports.removeMessage"),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (isConfirmed) mutate("removed");
  }

  async function confirmDismissal() {
    const isConfirmed = await confirmAction({
      title: t("reports.dismissTitle"),
      message: t("reports.dismissMessage"),
      confirmLabel: t("reports.dismiss"),
    });
    if (isConfirmed) mutate("dismissed");
  }

  return { confirmRemoval, confirmDismissal, isPending };
}
