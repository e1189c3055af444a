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
