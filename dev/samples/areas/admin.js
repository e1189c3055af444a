import assert from "node:assert/strict";
import { createFileForm } from "../../apiClient.js";

const NEW_STARTERS = `Personalnummer;Vorname;Nachname;Gruppen;Sprache
00417;Lena;Hoffmann;Bremen plant, Production;de
00418;Mehmet;Kaya;Bremen plant, Production, Night shift;tr
00419;Iryna;Bondarenko;Leipzig warehouse, Logistics;uk
00420;Paweł;Zieliński;Leipzig warehouse, Logistics;pl
00421;Grace;Okafor;Hamburg office;en`;

export default async function loadAdminSamples({ users: { anke }, groupIds }) {
  const form = createFileForm("new-starters.csv", NEW_STARTERS);
  assert.equal((await anke.post("/users/import?apply=true", form)).status, 200);

  const retiree = await anke.create("/users", {
    username: "dieter.schulz",
    displayName: "Dieter Schulz",
    groupIds: [groupIds.bremen],
  });
  await anke.patch(`/users/${retiree.id}`, { status: "deactivated" });
}
