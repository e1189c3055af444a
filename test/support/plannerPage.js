import { clickButton } from "./browser.js";

/** Opens the booking form from the planner and fills it. Times are "HH:mm" on `day`. */
export async function fillBookingForm(page, { title, resourceName, day, startTime, endTime }) {
  await clickButton(page, "New booking");
  await page.getByLabel("Title").fill(title);
  await clickButton(page, "Resource: Choose…");
  await page.getByRole("radio", { name: resourceName, exact: true }).click();
  await page.getByLabel("Start: date").fill(day);
  await page.getByLabel("Start: time").fill(startTime);
  await page.getByLabel("End: time").fill(endTime);
}
