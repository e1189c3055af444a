import ical from "ical-generator";

const UNSAFE_FILE_NAME_CHARACTERS = /[\\/:*?"<>|\p{Cc}]/gu;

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
  const fileName = `${item.title.replace(UNSAFE_FILE_NAME_CHARACTERS, "_")}.ics`;
  response.attachment(fileName).send(calendar.toString());
}
