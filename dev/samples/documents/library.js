import dayjs from "dayjs";
import { createPdf } from "../../files/pdf.js";
import { createWordFile } from "../../files/word.js";
import { createSitePlan } from "./sitePlan.js";

const joinLines = (...lines) => lines.join("\n");
const formatMonday = (weekOffset) => dayjs().day(1).add(weekOffset, "week").format("YYYY-MM-DD");

function buildShiftPlan(weekOffset, [earlyTeam, lateTeam, nightTeam]) {
  const monday = formatMonday(weekOffset);
  const text = joinLines(
    `Schichtplan ab ${monday}`,
    `Frühschicht, 06:00 bis 14:00 Uhr: Team ${earlyTeam}`,
    `Spätschicht, 14:00 bis 22:00 Uhr: Team ${lateTeam}`,
    `Nachtschicht, 22:00 bis 06:00 Uhr: Team ${nightTeam}`,
    "Tauschwünsche bitte bis Mittwoch an Jonas Weber.",
  );
  return {
    name: `Schichtplan ${monday}.pdf`,
    ageDays: 7 - 7 * weekOffset,
    content: createPdf(text),
  };
}

function createHandbook(leaveDays) {
  return createPdf([
    joinLines(
      "Welcome to Nordwerk",
      "This handbook explains how we work in Bremen, Leipzig and Hamburg.",
      "Your team lead is your first contact for any question.",
    ),
    joinLines(
      "Leave and sickness",
      `Full-time staff have ${leaveDays} days of annual leave.`,
      "Request holidays at least four weeks ahead.",
      "If you are ill, call your team lead before your shift starts.",
    ),
    joinLines(
      "Pay",
      "Wages are paid on the last working day of the month.",
      "Night shift hours carry a supplement of 25 percent.",
    ),
  ]);
}

/**
 * Folders with their `files` and `subfolders`. `audience` lists group keys, and a subfolder without
 * one has its parent's. A file's `content` may be a promise; `earlierContent` is its first version.
 */
export const SAMPLE_FOLDERS = [
  {
    name: "Health and safety",
    editor: "jonas",
    audience: ["everyone"],
    files: [
      {
        name: "Protective equipment.pdf",
        ageDays: 12,
        content: createPdf(
          joinLines(
            "Personal protective equipment",
            "Safety shoes are required in every hall.",
            "Wear hearing protection at the presses, and goggles when grinding.",
            "Forklift routes are marked in yellow. Wear a high-visibility vest there.",
            "Replace damaged gloves at the tool store, free of charge.",
          ),
        ),
      },
      {
        name: "Verhalten im Brandfall.pdf",
        ageDays: 40,
        content: createPdf(
          joinLines(
            "Verhalten im Brandfall",
            "1. Ruhe bewahren und den Brand melden: Notruf 112.",
            "2. Gefährdete Personen warnen und Türen schließen.",
            "3. Den Fluchtwegen zum Sammelplatz folgen.",
            "Feuerlöscher hängen an jedem Hallentor.",
          ),
        ),
      },
      {
        name: "First aiders.txt",
        ageDays: 3,
        content: joinLines(
          "First aiders by site",
          "",
          "Bremen, day: Petra Schulz, Mehmet Kaya",
          "Bremen, night shift: Ayşe Yılmaz, Łukasz Wójcik",
          "Leipzig: Mandy Richter, Dmytro Shevchenko",
          "Hamburg: Nina Petersen",
        ),
      },
    ],
    subfolders: [
      {
        name: "Escape routes",
        files: [
          {
            name: "Fluchtplan Bremen Halle 2.png",
            ageDays: 5,
            content: createSitePlan({
              title: "Fluchtplan Bremen, Halle 2",
              areas: ["Presserei", "Montage", "Prüfstand", "Versand"],
              assemblyPoint: "Sammelplatz Tor 3",
            }),
          },
          {
            name: "Escape plan Leipzig.png",
            ageDays: 60,
            content: createSitePlan({
              title: "Escape plan, Leipzig warehouse",
              areas: ["Goods in", "High bay", "Packing", "Docks"],
              assemblyPoint: "Assembly point: car park",
            }),
          },
        ],
      },
    ],
  },
  {
    name: "Working at Nordwerk",
    editor: "sophie",
    audience: ["everyone"],
    files: [
      {
        name: "Employee handbook.pdf",
        ageDays: 1,
        content: createHandbook(30),
        earlierContent: createHandbook(28),
      },
      {
        name: "Urlaubsantrag.docx",
        ageDays: 25,
        content: createWordFile(
          joinLines(
            "Urlaubsantrag",
            "Name:",
            "Personalnummer:",
            "Erster und letzter Urlaubstag:",
            "Unterschrift der Schichtleitung:",
          ),
        ),
      },
      {
        name: "Canteen menu.txt",
        ageDays: 2,
        content: joinLines(
          "Canteen menu",
          "",
          "Monday: lentil stew",
          "Tuesday: chicken curry with rice",
          "Wednesday: Käsespätzle",
          "Thursday: pierogi with salad",
          "Friday: fish with potatoes",
        ),
      },
      {
        name: "Old parking rules.txt",
        ageDays: 200,
        isDeleted: true,
        content: "Car park B is reserved for the early shift.",
      },
    ],
  },
  {
    name: "Production",
    editor: "jonas",
    audience: ["bremen"],
    files: [
      {
        name: "Prüfplan Pumpengehäuse P-40.pdf",
        ageDays: 9,
        content: createPdf(
          joinLines(
            "Prüfplan Pumpengehäuse P-40",
            "Jedes 50. Teil messen: Bohrung 40,00 mm, Toleranz 0,05 mm.",
            "Dichtheitsprüfung bei 6 bar für 30 Sekunden.",
            "Abweichungen sofort der Qualitätssicherung melden.",
          ),
        ),
      },
    ],
    subfolders: [
      {
        name: "Shift plans",
        files: [buildShiftPlan(-1, "ABC"), buildShiftPlan(0, "CAB"), buildShiftPlan(1, "BCA")],
      },
      {
        name: "Handover",
        audience: ["nightShift", "teamLeads"],
        files: [
          {
            name: "Handover checklist.txt",
            ageDays: 18,
            content: joinLines(
              "Before the early shift arrives",
              "",
              "1. Note machine faults in the shift book.",
              "2. Refill coolant on lines 1 to 3.",
              "3. Put each forklift on charge.",
            ),
          },
        ],
      },
    ],
  },
  {
    name: "Logistics",
    editor: "tomasz",
    audience: ["leipzig"],
    files: [
      {
        name: "Forklift daily check.pdf",
        ageDays: 6,
        content: createPdf(
          joinLines(
            "Forklift daily check",
            "Check brakes, horn, lights and seat belt before each shift.",
            "Report leaks to Tomasz Nowak and do not drive.",
          ),
        ),
      },
    ],
  },
  {
    name: "Leading a team",
    editor: "anke",
    audience: ["teamLeads"],
    files: [
      {
        name: "Onboarding checklist.docx",
        ageDays: 15,
        content: createWordFile(
          joinLines(
            "Onboarding checklist",
            "Hand over the welcome letter, badge and safety shoes.",
            "Give the safety briefing on the first day.",
            "Hold a feedback talk after four weeks.",
          ),
        ),
      },
      {
        name: "Training overview.csv",
        ageDays: 4,
        content: joinLines(
          "Course,Bremen,Leipzig,Hamburg",
          "First aid,4,2,1",
          "Forklift licence,6,11,0",
          "Fire warden,3,2,2",
        ),
      },
    ],
  },
];
