import { printAsync } from "expo-print";

/** Opens the system's print dialog for an HTML document. */
export async function printHtml(html) {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS rejects when the user closes the dialog.
    if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
  }
}

/** The system's print dialog leaves no copy in the app; only the browser's version has one. */
export function discardPrintedDocument() {}
