export const tapButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).last().click();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Scrolls whatever lies under the middle of the screen to its end. */
export const scrollToEnd = async page => {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, 5000);
};
