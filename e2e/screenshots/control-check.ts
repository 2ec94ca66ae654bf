const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab', 'textbox'];

// react-native-web makes every pressable element focusable, or marks it as disabled.
// Its focusable elements with the role "presentation" only keep the focus inside a modal.
const CONTROL_SELECTOR = '[tabindex="0"]:not([role="presentation"]), [aria-disabled], button, a, input, textarea';

/** Runs in the page. A mark of a chart, which is a sibling of the chart's summary, has the size of its plot. */
function measureControls(elements) {
  return elements
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .map((element) => {
      const isChartMark = getComputedStyle(element).position === 'absolute' && element.matches('[role="img"] ~ *');
      const { offsetWidth, offsetHeight } = isChartMark ? element.parentElement : element;
      return {
        role: element.matches('input, textarea') ? 'textbox' : element.role,
        label: (element.ariaLabel ?? element.textContent).trim(),
        width: offsetWidth,
        height: offsetHeight,
      };
    });
}

/** Returns the interactive elements that lack a role, a label or a target of `MIN_TARGET_SIZE` points. */
export async function findInaccessibleControls(page) {
  const controls = await page.locator(CONTROL_SELECTOR).evaluateAll(measureControls);
  return controls
    .filter(
      ({ role, label, width, height }) =>
        !CONTROL_ROLES.includes(role) || label === '' || Math.min(width, height) < MIN_TARGET_SIZE,
    )
    .map(({ role, label, width, height }) => `role=${role} label="${label}" size=${width}x${height}`);
}
