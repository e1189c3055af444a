/** Opens the browser's print dialog for an HTML document. A frame, unlike a window, is never blocked. */
export async function printHtml(html) {
  const frame = document.createElement("iframe");
  // Firefox prints a frame with "display: none" as a blank page.
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0";
  frame.ariaHidden = "true";
  frame.tabIndex = -1;
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener("load", resolve, { once: true });
    document.body.append(frame);
  });
  // The document holds passwords, so it must not stay in the page.
  frame.contentWindow.addEventListener("afterprint", () => setTimeout(() => frame.remove()));
  frame.contentWindow.print();
}
