/**
 * Runs in the page. Describes each broken word, and each text or control that is cut off or
 * overflows, on the top sheet or else on the visible screen.
 */
export function findLayoutFaults(): string[] {
  const TOLERANCE = 1;
  const MIN_SCROLL_VIEW_HEIGHT = 44;
  const WORD = /[\p{L}\p{M}\p{N}]+/gu;
  const SCRIPT_WITHOUT_SPACES = /[\p{sc=Thai}\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u;
  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const faults = new Set<string>();

  function isShown(element) {
    const isOnHiddenScreen = element.closest('main')?.closest('[aria-hidden=true]');
    return element.checkVisibility({ opacityProperty: true }) && !isOnHiddenScreen;
  }

  /** The intersection of the window and of each painted or clipping box, up to a scroll view. */
  function getBounds(element, [startEdge, endEdge, overflow], windowSize) {
    const bounds = { start: -Infinity, end: Infinity };
    for (let box = element; box !== document.body; box = box.parentElement) {
      const style = getComputedStyle(box);
      if (box !== element && style[overflow] === 'auto') return bounds;
      if (style[overflow] === 'visible' && style.backgroundColor === 'rgba(0, 0, 0, 0)') continue;
      bounds.start = Math.max(bounds.start, box.getBoundingClientRect()[startEdge]);
      bounds.end = Math.min(bounds.end, box.getBoundingClientRect()[endEdge]);
    }
    return { start: Math.max(bounds.start, 0), end: Math.min(bounds.end, windowSize) };
  }

  function checkBounds(element, wordRects) {
    const x = getBounds(element, ['left', 'right', 'overflowX'], innerWidth);
    const y = getBounds(element, ['top', 'bottom', 'overflowY'], innerHeight);
    const box = element.getBoundingClientRect();
    const excess = Math.max(
      ...[box, ...wordRects].flatMap(({ left, right }) => [x.start - left, right - x.end]),
      y.start - box.top,
      box.bottom - y.end,
    );
    if (excess > TOLERANCE) faults.add(`overflow: ${element.ariaLabel ?? element.textContent}`);
  }

  function checkText(node) {
    const element = node.parentElement;
    const range = document.createRange();
    const wordRects = [...node.data.matchAll(WORD)].flatMap(({ 0: word, index }) => {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const rects = [...range.getClientRects()].filter(({ width }) => width > 0);
      const isBroken = rects.some(({ top, height }) => top - rects[0].top > height / 2);
      if (isBroken && !SCRIPT_WITHOUT_SPACES.test(word)) faults.add(`broken word: ${word}`);
      return rects;
    });
    if (wordRects.length === 0) return;
    checkBounds(element, wordRects);
    const hasEllipsis = getComputedStyle(element).textOverflow === 'ellipsis';
    if (hasEllipsis && element.scrollWidth > element.clientWidth) {
      faults.add(`truncated: ${node.data}`);
    }
  }

  function checkInput(input) {
    const { font, paddingLeft, paddingRight } = getComputedStyle(input);
    const context = Object.assign(new OffscreenCanvas(1, 1).getContext('2d'), { font });
    const text = input.value || input.placeholder;
    const width = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    if (context.measureText(text).width > width + TOLERANCE) faults.add(`truncated: ${text}`);
  }

  function checkScrollView({ clientHeight, scrollHeight, textContent }) {
    if (clientHeight < Math.min(scrollHeight, MIN_SCROLL_VIEW_HEIGHT)) {
      faults.add(`collapsed scroll view: ${textContent}`);
    }
  }

  const selectShown = (selector) => [...root.querySelectorAll(selector)].filter(isShown);
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    if (isShown(walker.currentNode.parentElement)) checkText(walker.currentNode);
  }
  selectShown('button, input').forEach((control) => checkBounds(control, []));
  selectShown('input').forEach(checkInput);
  selectShown('div[tabindex]:not([role])').forEach(checkScrollView);
  return [...faults];
}
