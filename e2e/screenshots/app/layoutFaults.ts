/** Runs in the page. Returns the visible controls and texts that break the rules in LOOK.md. */
export function findLayoutFaults(): string[] {
  const MIN_TARGET_SIZE = 44;
  const faults: string[] = [];
  const isShown = (element: Element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"]');

  for (const control of document.querySelectorAll('button, input, textarea, [tabindex="0"]')) {
    if (!isShown(control)) continue;
    const label = control.getAttribute('aria-label');
    const { width, height } = control.getBoundingClientRect();
    if (!label) faults.push(`No label: ${control.outerHTML.slice(0, 200)}`);
    if (!control.matches('[role], input, textarea')) faults.push(`No role: ${label}`);
    if (Math.round(Math.min(width, height)) < MIN_TARGET_SIZE) {
      faults.push(`Target of ${width} x ${height}: ${label}`);
    }
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const text = node.textContent ?? '';
    if (!node.parentElement || !isShown(node.parentElement)) continue;
    if (/\{\{|<\/?accent>|^[a-z]+(\.\w+){2,}$/.test(text)) faults.push(`Untranslated: ${text}`);
    // An e-mail address has no spaces to wrap at.
    if (text.includes('@')) continue;
    for (const word of text.matchAll(/[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Arabic}]{2,}/gu)) {
      range.setStart(node, word.index + 1);
      range.setEnd(node, word.index + word[0].length);
      const lineTops = new Set(Array.from(range.getClientRects(), ({ top }) => Math.round(top)));
      if (lineTops.size > 1) faults.push(`Word broken without a hyphen: ${word[0]}`);
    }
  }
  return faults;
}
