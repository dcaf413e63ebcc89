import { test as base, expect } from '@playwright/test';

import { personAt } from '../../scripts/lib/person.mjs';
import { serve } from '../../scripts/lib/serve.mjs';

export { expect };

export const test = base.extend({
  url: [
    async ({ browserName: _ }, provide) => {
      const server = await serve('dist/web');
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  person: ({ page }, provide) => provide(personAt(page)),

  /** What the page logged and asked for. Any test fails on an error, or on another origin. */
  activity: [
    async ({ context, url }, provide) => {
      const activity = { logs: [], errors: [], requests: [] };
      context.on('console', (message) =>
        activity[message.type() === 'error' ? 'errors' : 'logs'].push(message.text()),
      );
      context.on('weberror', (failure) => activity.errors.push(String(failure.error())));
      context.on('request', (request) => activity.requests.push(request.url()));
      await provide(activity);
      expect(activity.errors).toEqual([]);
      expect(
        activity.requests.filter((address) => !/^data:/.test(address) && !address.startsWith(url)),
      ).toEqual([]);
    },
    { auto: true },
  ],
});

/** Chromium without a window keeps every page visible, so this plays the part. */
export const setVisibility = (page, value) =>
  page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

export async function awayAndBack(page) {
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
}

/** Keeps a note of each notification that the page really shows. */
export const watchNotifications = (page) =>
  page.addInitScript(() => {
    window.shown = [];
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.shown.push({ title, ...options });
      }
    };
  });

/** Every byte that the origin has stored in files, and the names of any other storage. */
export const stored = (page) =>
  page.evaluate(async () => {
    async function textOf(handle) {
      if (handle.kind === 'file') return (await handle.getFile()).text();
      return (await Promise.all((await Array.fromAsync(handle.values())).map(textOf))).join();
    }
    return {
      files: await textOf(await navigator.storage.getDirectory()),
      others: [
        ...Object.keys(localStorage),
        ...Object.keys(sessionStorage),
        ...(await indexedDB.databases()),
        ...(await caches.keys()),
        ...(await window.cookieStore.getAll()),
      ],
    };
  });
