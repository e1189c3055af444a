import dayjs from "dayjs";

const RESOURCES = {
  weser: { name: "Room Weser", capacity: 8 },
  elbe: { name: "Room Elbe", capacity: 14 },
  training: { name: "Schulungsraum Halle 2", capacity: 30 },
  van: { name: "Transporter HB-NW 204", capacity: 3 },
  testBench: { name: "Prüfstand 1" },
};

// Rows of `[weekday, startHour, hourCount, resourceKey, userKey, title]`, repeated each week.
const WEEKLY_BOOKINGS = [
  [1, 8, 1, "weser", "jonas", "Wochenplanung"],
  [1, 13, 2, "elbe", "henrik", "Sales review"],
  [2, 9, 3, "testBench", "joerg", "Dichtheitsprüfung"],
  [3, 10, 1.5, "elbe", "anke", "HR Sprechstunde"],
  [3, 14, 2, "training", "ayse", "Deutschkurs B1"],
  [4, 7, 5, "van", "carlos", "Tour Leipzig"],
  [5, 9, 1, "weser", "tomasz", "Logistics call"],
];

// Rows of `[dayOffset, startHour, hourCount, resourceKey, userKey, title, description]`.
const SINGLE_BOOKINGS = [
  [
    0,
    10,
    1,
    "weser",
    "maria",
    "Shift handover",
    "Checklist: https://example.com/nordwerk/handover",
  ],
  [0, 10.5, 2, "training", "sophie", "Onboarding"],
  [0, 15, 1, "elbe", "anke", "Vorstellungsgespräch"],
  [1, 22, 8, "testBench", "maria", "Endurance test, pump P-40"],
  [2, 13, 1.5, "weser", "jonas", "Feedbackgespräch"],
  [5, 16, 1, "elbe", "marie", "Abstimmung Lieferantenaudit und Rahmenverträge"],
];

function buildPeriod(day, startHour, hourCount) {
  const start = day.startOf("day").minute(startHour * 60);
  return { start: start.toISOString(), end: start.add(hourCount * 60, "minute").toISOString() };
}

function buildAllDayPeriod(firstDay, dayCount) {
  const formatMidnight = (day) => day.format("YYYY-MM-DDT00:00:00[Z]");
  return {
    allDay: true,
    start: formatMidnight(firstDay),
    end: formatMidnight(firstDay.add(dayCount, "day")),
  };
}

function buildEvents(today) {
  return [
    {
      authorKey: "jonas",
      groupKeys: ["production", "teamLeads"],
      title: "Sicherheitsunterweisung",
      location: "Halle 2, Bremen",
      description:
        "Die jährliche Unterweisung für alle Schichten. Bitte bringt eure Schutzbrille mit.\n\nUnterlagen: https://example.com/nordwerk/sicherheit",
      ...buildPeriod(today, 13, 1.5),
    },
    {
      authorKey: "tomasz",
      groupKeys: ["everyone"],
      title: "Stocktaking",
      location: "Leipzig warehouse",
      description: "No goods leave the warehouse on these days. Please order parts beforehand.",
      ...buildAllDayPeriod(today.add(1, "week").day(2), 3),
    },
    {
      authorKey: "anke",
      groupKeys: ["everyone"],
      title: "Betriebsversammlung",
      location: "Kantine, Bremen",
      description:
        "Geschäftsführung und Betriebsrat berichten über das neue Schichtmodell. Die Teilnahme gilt als Arbeitszeit.\n\nÜbertragung: https://example.com/nordwerk/live",
      ...buildPeriod(today.add(1, "week").day(4), 14, 2),
    },
    {
      authorKey: "sophie",
      groupKeys: ["everyone"],
      title: "Gesundheitstag",
      location: "Alle Standorte",
      description: "Rückenschule, Sehtest und ein gesundes Frühstück, auch für die Nachtschicht.",
      ...buildAllDayPeriod(today.subtract(1, "day"), 1),
    },
    {
      authorKey: "henrik",
      groupKeys: ["everyone"],
      title: "Bowling night",
      location: "Bowling centre, Bremen",
      description: "Nordwerk pays for lanes and shoes. Please answer so that we can book enough.",
      ...buildPeriod(today.add(2, "week").day(5), 18, 3),
    },
  ];
}

async function loadEvents({ users, groupIds }, today) {
  const answers = {
    ayse: "going",
    joerg: "going",
    olena: "going",
    omar: "maybe",
    linh: "going",
    petra: "notGoing",
  };
  for (const { authorKey, groupKeys, ...fields } of buildEvents(today)) {
    const audienceGroupIds = groupKeys.map((key) => groupIds[key]);
    const event = await users[authorKey].create("/events", { ...fields, audienceGroupIds });
    for (const [userKey, answer] of Object.entries({ ...answers, [authorKey]: "going" })) {
      await users[userKey].put(`/events/${event.id}/answer`, { answer });
    }
  }
}

async function loadBookings({ users }, today) {
  const resourceIds = {};
  for (const [key, resource] of Object.entries(RESOURCES)) {
    resourceIds[key] = (await users.anke.create("/resources", resource)).id;
  }

  function createBooking(day, [startHour, hourCount, resourceKey, userKey, title, description]) {
    return users[userKey].create("/bookings", {
      resourceId: resourceIds[resourceKey],
      title,
      description,
      ...buildPeriod(day, startHour, hourCount),
    });
  }

  for (const weekOffset of [-1, 0, 1, 2, 3]) {
    for (const [weekday, ...row] of WEEKLY_BOOKINGS) {
      await createBooking(today.add(weekOffset, "week").day(weekday), row);
    }
  }
  for (const [dayOffset, ...row] of SINGLE_BOOKINGS) {
    await createBooking(today.add(dayOffset, "day"), row);
  }
}

export default async function loadPlannerSamples(company) {
  const today = dayjs();
  await loadEvents(company, today);
  await loadBookings(company, today);
}
