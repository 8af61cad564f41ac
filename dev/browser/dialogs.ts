// Stand-ins for the system's share sheet and print dialog.

function createButton(textContent: string, onclick: () => void): HTMLButtonElement {
  return Object.assign(document.createElement("button"), { textContent, onclick });
}

function showDialog(label: string, ...content: HTMLElement[]): Promise<void> {
  const dialog = document.createElement("dialog");
  dialog.ariaLabel = label;
  dialog.append(
    ...content,
    createButton("إغلاق", () => dialog.close()),
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => resolve(dialog.remove());
  });
}

export function showSharedText(message: string): Promise<void> {
  return showDialog(
    "النص المُشارَك",
    Object.assign(document.createElement("pre"), { textContent: message }),
  );
}

export function showReport(html: string): Promise<void> {
  const frame = Object.assign(document.createElement("iframe"), { srcdoc: html, title: "التقرير" });
  return showDialog(
    "التقرير",
    frame,
    createButton("طباعة", () => frame.contentWindow?.print()),
  );
}
