import { findControl } from './actions';

/** Scrolls the card with the heading `title` to the top of the screen. */
export function scrollToCard(page, title) {
  return findControl(page, title, 'heading').evaluate((heading) => {
    heading.style.scrollMarginTop = '20px';
    heading.scrollIntoView();
  });
}

/** Presses a chart point until its value shows. Release it with `page.mouse.up()`. */
export async function holdChartPoint(page, name) {
  await findControl(page, name).hover();
  await page.mouse.down();
  await page.getByRole('tooltip').waitFor();
}
