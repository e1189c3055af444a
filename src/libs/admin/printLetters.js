import { getLocale, i18n, loadLanguage } from "../i18n";
import { renderLetters } from "./letterHtml";
import { printHtml } from "./printHtml";

/** Prints a letter for each of `users`, in their language or else the `company`'s. */
export async function printLetters(users, { company, serverUrl }) {
  const dateFormats = {};
  const letters = [];
  for (const user of users) {
    const language = await loadLanguage([user.preferredLanguage, company.defaultLanguage]);
    dateFormats[language] ??= new Intl.DateTimeFormat(getLocale(language), { dateStyle: "long" });
    letters.push({
      user,
      language,
      t: i18n.getFixedT(language),
      direction: i18n.dir(language),
      expiryDate: dateFormats[language].format(new Date(user.passwordExpiresAt)),
    });
  }
  await printHtml(renderLetters(letters, { companyName: company.name, serverUrl }));
}
