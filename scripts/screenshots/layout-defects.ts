/**
 * Lists the words that break across lines or leave the screen, and the controls without a name. It runs in the page,
 * so it uses nothing from this module's scope and declares no named function.
 */
export function listLayoutDefects(): string[] {
  const defects = new Set<string>();

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node !== null; node = walker.nextNode()) {
    let scroller = node.parentElement;
    while (scroller !== null && !['auto', 'scroll'].includes(getComputedStyle(scroller).overflowX)) {
      scroller = scroller.parentElement;
    }
    for (const { 0: word, index } of (node.textContent ?? '').matchAll(/[^\s\u200b\-–/@]+/g)) {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const rectangles = [...range.getClientRects()].filter((rectangle) => rectangle.width > 0);
      if (new Set(rectangles.map((rectangle) => Math.round(rectangle.top))).size > 1) {
        defects.add(`"${word}" breaks across lines`);
      } else if (scroller === null && rectangles.some((rectangle) => rectangle.right > innerWidth)) {
        defects.add(`"${word}" leaves the screen`);
      }
    }
  }

  for (const control of document.querySelectorAll('button, input, textarea, [role=button], [role=radio], [role=tab]')) {
    const label = (control as HTMLInputElement).labels?.[0] ?? control;
    const hasLabel = Boolean((control as HTMLInputElement).labels?.length);
    if (control.checkVisibility() && !hasLabel && !control.getAttribute('aria-label') && !label.textContent.trim()) {
      defects.add(`a ${control.tagName.toLowerCase()} has no accessible name`);
    }
  }
  return [...defects];
}
