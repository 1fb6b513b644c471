/** Runs in the page, so it uses nothing from outside its body. Returns one line per problem. */
export function listLayoutProblems(): string[] {
  const MIN_TARGET_SIZE = 48;
  const TOLERANCE = 0.5;
  const STATE_ATTRIBUTES: Record<string, string> = {
    radio: 'aria-checked',
    switch: 'aria-checked',
    tab: 'aria-selected',
  };
  const CONTROL_ROLES = ['button', ...Object.keys(STATE_ATTRIBUTES)];
  /** Leaves out what may be wider than any line: a URL, an email address, a word over 14 letters. */
  const WORD_PATTERN = /(?<![\p{L}\d./@])[\p{L}\d’']{2,14}(?!\p{L})/gu;

  const problems: string[] = [];
  const elements = [...document.querySelectorAll('#root *')].filter(
    (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"], svg'),
  );

  function checkControl(control: Element): void {
    const isField = control.matches('input, textarea, select');
    const role = control.getAttribute('role') ?? '';
    const label = control.getAttribute('aria-label')?.trim();
    const name = `Control "${label || control.textContent}"`;
    const stateAttribute = STATE_ATTRIBUTES[role];
    const { offsetWidth: width, offsetHeight: height } = control as HTMLElement;
    if (!isField && !CONTROL_ROLES.includes(role)) problems.push(`${name} has role "${role}"`);
    if (!label) problems.push(`${name} has no label`);
    if (stateAttribute && !control.hasAttribute(stateAttribute)) {
      problems.push(`${name} has no ${stateAttribute}`);
    }
    if (Math.min(width, height) < MIN_TARGET_SIZE) problems.push(`${name} is ${width}x${height}`);
  }

  function isInHorizontalScroller(element: Element | null): boolean {
    if (element === null) return false;
    const isScroller = getComputedStyle(element).overflowX === 'auto';
    return isScroller || isInHorizontalScroller(element.parentElement);
  }

  function checkWidth(element: Element): void {
    const { left, right } = element.getBoundingClientRect();
    const isOutside = left < -TOLERANCE || right > innerWidth + TOLERANCE;
    if (isOutside && !isInHorizontalScroller(element)) {
      problems.push(`"${element.textContent?.slice(0, 40)}" spans x = ${left} to ${right}`);
    }
  }

  function checkWords(textNode: Node, parent: Element): void {
    const container = (parent.parentElement ?? parent).getBoundingClientRect();
    const range = document.createRange();
    for (const { 0: word, index } of (textNode.textContent ?? '').matchAll(WORD_PATTERN)) {
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
      const { left, right } = range.getBoundingClientRect();
      if (lineTops.size > 1) problems.push(`Word "${word}" breaks across lines`);
      if (left < container.left - TOLERANCE || right > container.right + TOLERANCE) {
        problems.push(`Word "${word}" overflows its container`);
      }
    }
  }

  for (const element of elements) {
    // react-native-web gives every Pressable a tabindex, whether or not it has a role.
    if (element.matches('[tabindex], input, textarea, select')) checkControl(element);
    checkWidth(element);
    if (element.matches('textarea, option')) continue;
    for (const node of element.childNodes) if (node instanceof Text) checkWords(node, element);
  }
  return [...new Set(problems)];
}
