import { useState } from "react";
import { useWatch } from "react-hook-form";
import { bookingInputSchema, PLANNER_ERRORS } from "../../../common/planner";
import { createFieldError } from "../../../common/validation";
import { useCurrentUser } from "../people/useCurrentUser";
import useItemForm from "./useItemForm";
import { useResource } from "./useResources";

const isConflict = (error) => error?.code === PLANNER_ERRORS.booking_conflict.code;
const getSlotKey = ({ resourceId, start, end }) => [resourceId, start, end].join();

/** The form of a new booking, or of `booking`. `nextFreeSlot` is set while its slot is refused. */
export default function useBookingForm(booking, initialResourceId = "") {
  const currentUser = useCurrentUser();
  const { form, refusedWrite, saveValues } = useItemForm({
    type: "booking",
    schema: bookingInputSchema,
    item: booking,
    emptyValues: { resourceId: initialResourceId },
  });
  const [resourceId, start, end] = useWatch({
    control: form.control,
    name: ["resourceId", "start", "end"],
  });
  const slotKey = getSlotKey({ resourceId, start, end });
  // A past booking's resource may have been removed from the list.
  const listedResource = useResource(resourceId);
  const resource = resourceId === booking?.resourceId ? booking.resource : listedResource;
  const [conflict, setConflict] = useState(
    isConflict(refusedWrite?.error) ? { slotKey, ...refusedWrite.error } : null,
  );

  const submitForm = form.createSubmitHandler(async (values) => {
    if (!resource) throw createFieldError("resourceId", { code: "required" });
    const user = booking?.user ?? currentUser;
    try {
      await saveValues(values, { resource, user, userId: user.id });
    } catch (error) {
      if (!isConflict(error)) throw error;
      setConflict({ slotKey: getSlotKey(values), ...error.details });
    }
  });

  const nextFreeSlot = conflict?.slotKey === slotKey ? conflict.nextFreeSlot : null;
  return { form, resource, nextFreeSlot, submitForm };
}
