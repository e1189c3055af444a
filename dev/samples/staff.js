export const SAMPLE_PASSWORD = "nordwerk-2027";

export const GROUP_NAMES = {
  bremen: "Bremen plant",
  leipzig: "Leipzig warehouse",
  hamburg: "Hamburg office",
  production: "Production",
  logistics: "Logistics",
  nightShift: "Night shift",
  teamLeads: "Team leads",
};

/** The logins that `npm run dev` prints. They follow the browser's language. */
export const TEST_USERNAMES = ["maria.santos", "jonas.weber", "anke.brandt"];

/** Rows of `[username, displayName, groupKeys, preferredLanguage, role]`. */
export const STAFF = [
  ["maria.santos", "Maria Santos", "bremen production nightShift", null],
  ["jonas.weber", "Jonas Weber", "bremen production teamLeads", null, "editor"],
  ["anke.brandt", "Anke Brandt", "hamburg teamLeads", null, "admin"],
  ["sophie.krueger", "Sophie Krüger", "hamburg", "de", "editor"],
  ["tomasz.nowak", "Tomasz Nowak", "leipzig logistics teamLeads", "pl", "editor"],
  ["henrik.lindqvist", "Henrik Lindqvist", "hamburg teamLeads", "en", "editor"],
  ["ayse.yilmaz", "Ayşe Yılmaz", "bremen production nightShift teamLeads", "tr"],
  ["joerg.maier", "Jörg Maier", "bremen production", "de"],
  ["olena.koval", "Olena Koval", "bremen production nightShift", "uk"],
  ["omar.haddad", "Omar Haddad", "bremen production nightShift", "ar"],
  ["linh.nguyen", "Nguyễn Thị Linh", "bremen production", "vi"],
  ["andrei.popescu", "Andrei Popescu", "bremen production nightShift", "ro"],
  ["giulia.ferrari", "Giulia Ferrari", "bremen production", "it"],
  ["mehmet.kaya", "Mehmet Kaya", "bremen production", "tr"],
  ["petra.schulz", "Petra Schulz", "bremen production", "de"],
  ["lukasz.wojcik", "Łukasz Wójcik", "bremen production nightShift", "pl"],
  ["carlos.ortega", "Carlos Ortega", "bremen logistics", "es"],
  ["fatima.saleh", "Fatima Saleh", "bremen production", "ar"],
  ["uwe.hartmann", "Uwe Hartmann", "bremen logistics", "de"],
  ["zoe.martin", "Zoë Martin", "bremen production", "fr"],
  ["kwame.mensah", "Kwame Mensah", "bremen production nightShift", "en"],
  ["ioana.dumitru", "Ioana Dumitru", "leipzig logistics", "ro"],
  ["dmytro.shevchenko", "Dmytro Shevchenko", "leipzig logistics nightShift", "uk"],
  ["katarzyna.zielinska", "Katarzyna Zielińska", "leipzig logistics", "pl"],
  ["minh.tran", "Trần Văn Minh", "leipzig logistics", "vi"],
  ["rene.fischer", "René Fischer", "leipzig logistics", "de"],
  ["samir.mansour", "Samir Mansour", "leipzig logistics nightShift", "ar"],
  ["mandy.richter", "Mandy Richter", "leipzig logistics teamLeads", "de"],
  ["emre.demir", "Emre Demir", "leipzig logistics", "tr"],
  ["lucia.navarro", "Lucía Navarro", "leipzig logistics", "es"],
  ["marco.esposito", "Marco Esposito", "leipzig logistics nightShift", "it"],
  ["amadou.diallo", "Amadou Diallo", "leipzig logistics", "fr"],
  ["priya.raman", "Priya Raman", "hamburg", "en"],
  ["felix.neumann", "Felix Neumann", "hamburg", "de"],
  ["claire.dubois", "Claire Dubois", "hamburg", "fr"],
  ["marie.hohenberg", "Marie-Luise von Hohenberg-Schwarzenau", "hamburg", "de"],
  ["david.okafor", "David Okafor", "hamburg", "en"],
  ["nina.petersen", "Nina Petersen", "hamburg", "de"],
  ["elif.sahin", "Elif Şahin", "hamburg", "de"],
  ["tim.behrens", "Tim Behrens", "hamburg", "de"],
];
