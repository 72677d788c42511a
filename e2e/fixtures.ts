import { expect, test as baseTest } from '@playwright/test';

/** Fails any test that logs an error or sends a request to another origin. */
export const test = baseTest.extend({
  context: async ({ context, baseURL }, provide) => {
    const errors = [];
    const externalRequests = [];
    context.on('console', message => {
      if (message.type() === 'error') errors.push(message.text());
    });
    context.on('weberror', webError => errors.push(webError.error().message));
    context.on('request', request => {
      if (new URL(request.url()).origin !== baseURL) {
        externalRequests.push(request.url());
      }
    });

    await provide(context);

    expect(errors).toEqual([]);
    expect(externalRequests).toEqual([]);
  },
});
