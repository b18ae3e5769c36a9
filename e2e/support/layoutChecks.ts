import { AxeBuilder } from '@axe-core/playwright';

const MIN_TARGET_SIZE = 56;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=slider]';
/** Covered screens, and the stand-in for the phone's own picker. */
const IGNORED_SELECTOR = '[aria-hidden=true], [data-testid=system-picker]';

export function findSmallTargets(page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, { minSize, ignoredSelector }) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest(ignoredSelector))
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map((control) => `${control.ariaLabel}: ${control.offsetWidth}×${control.offsetHeight}`),
    { minSize: MIN_TARGET_SIZE, ignoredSelector: IGNORED_SELECTOR },
  );
}

/** Finds text and controls that leave the window sideways, and text wider than its own box. */
export function findHorizontalOverflow(page) {
  return page.locator(`${CONTROL_SELECTOR}, [dir=auto], svg`).evaluateAll(
    (elements, ignoredSelector) =>
      elements
        .filter((element) => element.checkVisibility() && !element.closest(ignoredSelector))
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          const mayTruncate =
            element.matches('input') || getComputedStyle(element).textOverflow === 'ellipsis';
          const isClipped = !mayTruncate && element.scrollWidth > element.clientWidth + 1;
          return left < 0 || right > innerWidth || isClipped;
        })
        .map((element) => element.ariaLabel ?? element.textContent),
    IGNORED_SELECTOR,
  );
}

export async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}
