let frame;

/** Removes the last document. Mobile browsers fire "afterprint" too early to do it there. */
export function discardPrintedDocument() {
  frame?.remove();
  frame = undefined;
}

/** Opens the browser's print dialog for an HTML document. A frame, unlike a window, is never blocked. */
export async function printHtml(html) {
  discardPrintedDocument();
  frame = document.createElement("iframe");
  // Firefox prints a frame with "display: none" as a blank page.
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0";
  frame.ariaHidden = "true";
  frame.tabIndex = -1;
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener("load", resolve, { once: true });
    document.body.append(frame);
  });
  frame.contentWindow.print();
}
