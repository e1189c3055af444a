import * as z from "zod/mini";
import { resourceInputSchema } from "../../../common/planner";
import { resourcesApi } from "../../api/admin";
import { confirmAction } from "../../libs/confirmation";
import { i18n } from "../../libs/i18n";
import useEntityDeletion from "./useEntityDeletion";
import useEntityForm from "./useEntityForm";

const resourceFormSchema = z.pipe(
  z.transform(({ name, capacity }) => ({
    name,
    capacity: capacity.trim() ? Number(capacity) : null,
  })),
  resourceInputSchema,
);

async function deleteResource(id) {
  try {
    return await resourcesApi.deleteItem(id);
  } catch (error) {
    if (error.code !== "resource_has_bookings") throw error;
    const isConfirmed = await confirmAction({
      title: i18n.t("admin.cancelBookingsTitle", { count: error.details.bookingCount }),
      message: i18n.t("admin.cancelBookingsMessage"),
      confirmLabel: i18n.t("admin.deleteAnyway"),
      isDestructive: true,
    });
    return isConfirmed && resourcesApi.deleteItem(id, { cancelBookings: true });
  }
}

/** Edits `resource`, or creates one when it is null. */
export function useResourceForm(resource) {
  const defaultValues = { name: resource?.name ?? "", capacity: String(resource?.capacity ?? "") };
  return useEntityForm({
    api: resourcesApi,
    id: resource?.id,
    schema: resourceFormSchema,
    defaultValues,
  });
}

export const useResourceDeletion = () => useEntityDeletion(deleteResource);
