/** @typedef {import('@playwright/test').Page} Page */

/**
 * What a person does with the browser build, by the names that they see or hear.
 * @param {Page} page
 */
export function personAt(page) {
  const dialog = page.getByRole('dialog');

  /**
   * A control whose name is this, or starts with this and a comma. An open sheet comes first.
   * @param {string} name
   */
  function control(name) {
    const pattern = new RegExp(`^${name.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}(,|$)`);
    return /** @type {const} */ (['tab', 'radio', 'switch'])
      .reduce(
        (found, role) => found.or(page.getByRole(role, { name: pattern })),
        page.getByRole('button', { name: pattern }),
      )
      .last();
  }

  /** @param {...string} names */
  async function tap(...names) {
    for (const name of names) await control(name).click();
  }

  /** @param {string} label */
  const field = (label) => page.getByRole('textbox', { name: label, exact: true });

  /** @param {string | RegExp} words */
  const text = (words) => page.getByText(words, { exact: true }).filter({ visible: true }).first();

  /** @param {string} title */
  const heading = (title) => page.getByRole('heading', { name: title, exact: true }).first();

  return {
    dialog,
    control,
    tap,
    field,
    text,
    heading,

    /** @param {string} url */
    async begin(url) {
      await page.goto(url);
      await tap('Continue');
      await heading('Peace be with you').waitFor();
    },

    /** From My List. @param {string} words */
    async addItem(words) {
      await tap('Add');
      await field('In your own words').fill(words);
      await tap('Save');
      await heading('My List').waitFor();
    },

    /** From Home, and back to it. */
    async buyUnlock() {
      await tap('Journal', 'Buy');
      await heading('Peace be with you').waitFor();
    },

    async holdDone() {
      await control('Done').click({ delay: 900 });
      await dialog.waitFor();
    },
  };
}
