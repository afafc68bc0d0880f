import { button, row } from './index.js';

export const choose = (page, name) => page.getByRole('radio', { name }).click();

/** Opens a date or time picker and sets it. */
export const pick = async (page, opener, value) => {
  const picker = page.getByRole('dialog');
  await row(page, opener).click();
  await picker.locator('input').fill(value);
  await button(picker, 'Done').click();
};
