import ical from "ical-generator";
import { getCalendarFileName } from "../../common/planner.js";

/** Sends an event or a booking as an iCalendar download. */
export function sendCalendarFile(response, item) {
  const calendar = ical({ prodId: { company: "Everyhand", product: "Planner" } });
  calendar.createEvent({
    id: item.id,
    sequence: item.revision,
    summary: item.title,
    description: item.description || null,
    location: item.location || null,
    start: item.start,
    end: item.end,
    allDay: item.allDay,
    status: item.state === "cancelled" ? "CANCELLED" : "CONFIRMED",
  });
  response.attachment(getCalendarFileName(item)).send(calendar.toString());
}
