import { createId } from "../../helpers/ids";
import { pickChanges } from "../../helpers/planner/items";
import { enqueueWrite, submitWrite } from "../../libs/outbox";
import { useQueuedWrites } from "../outbox/useQueuedWrites";
import { ITEM_TYPES } from "./queries";

const ITEM_WRITE_KINDS = ["booking", "bookingCancel", "event", "eventDelete"];
const FORM_SCREENS = {
  booking: { create: "NewBooking", edit: "EditBooking" },
  event: { create: "NewEvent", edit: "EditEvent" },
};

/** The fields that every write to `item` has. */
function getSharedWriteFields({ type, id, title }, entity) {
  return {
    orderKey: `${type}:${id}`,
    invalidates: [ITEM_TYPES[type].queryKey],
    summary: title,
    context: { type, id, entity },
  };
}

/**
 * Creates an item from a form's `values`, or changes `original`. `displayFields` are what the
 * server would add to the values, and show the item until it has answered.
 */
export function saveItem({ type, original, values, displayFields, refusedWrite }) {
  const { url } = ITEM_TYPES[type];
  const id = original?.id ?? refusedWrite?.context.id ?? createId();
  const entity = { ...original, ...values, ...displayFields, type, id, write: undefined };
  const target = original
    ? {
        request: { method: "PATCH", url: `${url}/${id}`, data: pickChanges(original, values) },
        editRoute: { name: FORM_SCREENS[type].edit, params: { id } },
      }
    : {
        request: { method: "POST", url, data: { ...values, id } },
        editRoute: { name: FORM_SCREENS[type].create },
      };
  return submitWrite(
    { kind: type, ...getSharedWriteFields(entity, entity), ...target },
    { replacesId: refusedWrite?.id },
  );
}

export function createBookingCancelWrite(booking) {
  const request = { method: "PATCH", url: `/bookings/${booking.id}`, data: { state: "cancelled" } };
  return { kind: "bookingCancel", request, ...getSharedWriteFields(booking) };
}

export function createEventDeleteWrite(event) {
  const request = { method: "DELETE", url: `/events/${event.id}` };
  return { kind: "eventDelete", request, ...getSharedWriteFields(event) };
}

export function answerEvent(event, answer) {
  const request = { method: "PUT", url: `/events/${event.id}/answer`, data: { answer } };
  return enqueueWrite({ kind: "eventAnswer", request, ...getSharedWriteFields(event) });
}

export function usePlannerWrites() {
  return useQueuedWrites((write) => ITEM_WRITE_KINDS.includes(write.kind));
}

/** The newest queued answer to the event, or undefined. */
export function useAnswerWrite(eventId) {
  const isAnswer = (write) => write.kind === "eventAnswer" && write.context.id === eventId;
  return useQueuedWrites(isAnswer).at(-1);
}
