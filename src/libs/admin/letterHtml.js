import { encode } from "uqr";
import { THEMES } from "../../assets/theme/tokens.js";

const { brand, content, muted, outline } = THEMES.light;
const HTML_ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;" };

// No page size is set, so a letter fits both A4 and US Letter. Browsers omit their own header and
// footer where the page has no margin.
const STYLES = `
  @page { margin: 0 }
  body { margin: 0; color: ${content}; font: 12pt/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
  article { padding: 20mm 22mm 0; break-inside: avoid }
  article + article { break-before: page }
  header { display: flex; justify-content: space-between; gap: 10mm; padding-bottom: 3mm;
           border-bottom: 2pt solid ${brand}; font-weight: bold }
  header span:last-child { color: ${brand}; flex: none }
  h1 { margin: 14mm 0 0; font-size: 22pt; line-height: 1.25 }
  section { display: flex; align-items: center; gap: 8mm; margin: 10mm 0; padding: 5mm;
            border: 1pt solid ${outline}; border-radius: 5mm }
  svg { flex: none; width: 48mm; height: 48mm }
  dl { margin: 0 }
  dt, small { color: ${muted}; font-size: 10pt }
  dd { margin: 0 0 4mm; font: bold 18pt/1.3 ui-monospace, Menlo, Consolas, monospace }
  li { margin-bottom: 2mm }
  small { display: block; max-height: 4.5em; overflow: hidden }`;

const escapeHtml = (text) => text.replace(/[&<>"]/g, (character) => HTML_ENTITIES[character]);

/** Draws one line for each run of dark modules; uqr's own SVG is several times larger. */
function renderQrCode(text) {
  const { data, size } = encode(text, { ecc: "M", border: 4 });
  const lines = data.flatMap((modules, y) =>
    [...modules.map(Number).join("").matchAll(/1+/g)].map(
      (run) => `M${run.index} ${y}.5h${run[0].length}`,
    ),
  );
  return `<svg viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges"><path stroke="black" d="${lines.join("")}"/></svg>`;
}

function renderLetter({ user, t, language, direction, expiryDate }, { companyName, serverUrl }) {
  const signInUrl = `${serverUrl}/app/sign-in?username=${encodeURIComponent(user.username)}`;
  return `
    <article lang="${language}" dir="${direction}">
      <header><span>${escapeHtml(companyName)}</span><span>Everyhand</span></header>
      <h1>${escapeHtml(t("letter.greeting", { name: user.displayName }))}</h1>
      <small>${escapeHtml(user.groupNames.join(" · "))}</small>
      <p>${escapeHtml(t("letter.introduction", { company: companyName }))}</p>
      <section>
        ${renderQrCode(signInUrl)}
        <dl>
          <dt>${escapeHtml(t("auth.username"))}</dt>
          <dd><bdi>${escapeHtml(user.username)}</bdi></dd>
          <dt>${escapeHtml(t("admin.temporaryPassword"))}</dt>
          <dd><bdi dir="ltr">${escapeHtml(user.temporaryPassword)}</bdi></dd>
        </dl>
      </section>
      <ol>
        <li>${escapeHtml(t("letter.scanStep"))}<br><b dir="ltr">${escapeHtml(serverUrl)}</b></li>
        <li>${escapeHtml(t("letter.signInStep"))}</li>
        <li>${escapeHtml(t("letter.passwordStep"))}</li>
      </ol>
      <p>${escapeHtml(t("letter.expiry", { date: expiryDate }))}</p>
    </article>`;
}

/**
 * Returns a printable HTML document with a page for each of `letters`, a
 * `{ user, t, language, direction, expiryDate }`. `sender` is `{ companyName, serverUrl }`.
 */
export function renderLetters(letters, sender) {
  const pages = letters.map((letter) => renderLetter(letter, sender)).join("");
  return `<!doctype html><html><head><meta charset="utf-8"><title>Everyhand</title><style>${STYLES}</style></head><body>${pages}</body></html>`;
}
