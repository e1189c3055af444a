import { personSchema } from "../../common/people";
import { bookingSchema, eventSchema, resourceSchema } from "../../common/planner";
import { createPageSchema } from "../../common/validation";
import { sendRequest } from "./client";
import { fetchAllItems } from "./paging";

const eventPageSchema = createPageSchema(eventSchema);
const bookingPageSchema = createPageSchema(bookingSchema);
const resourcePageSchema = createPageSchema(resourceSchema);
const respondentPageSchema = createPageSchema(personSchema);

/** Fetches every page, because a partly loaded calendar would show booked times as free. */
function fetchPeriod(url, pageSchema, { start: from, end: to }) {
  return fetchAllItems((page) => sendRequest({ url, params: { from, to, ...page } }, pageSchema));
}

export const fetchEvents = (period) => fetchPeriod("/events", eventPageSchema, period);
export const fetchEvent = (id) => sendRequest({ url: `/events/${id}` }, eventSchema);
export const fetchRespondents = (eventId, params) =>
  sendRequest({ url: `/events/${eventId}/answers`, params }, respondentPageSchema);

export const fetchBookings = (period) => fetchPeriod("/bookings", bookingPageSchema, period);
export const fetchBooking = (id) => sendRequest({ url: `/bookings/${id}` }, bookingSchema);

export const fetchResources = (params) =>
  sendRequest({ url: "/resources", params }, resourcePageSchema);
export const fetchResource = (id) => sendRequest({ url: `/resources/${id}` }, resourceSchema);
