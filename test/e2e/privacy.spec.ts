import { expect, type Request } from '@playwright/test';

import { DAY_WALK_TITLE } from '@/dev/screenshots/scenario';

import { HOST_URL_PATTERN, test } from './previewTest';

/** What a browser adds to every request by itself, and the app's two fixed headers. */
const ANONYMOUS_HEADER_PATTERN =
  /^(accept(-.*)?|cache-control|connection|host|origin|pragma|referer|sec-.*|user-agent)$/;

test('a full journey requests only the catalogue and the package, with no identifier', async ({
  driver,
  context,
  baseURL,
}) => {
  const requests: Request[] = [];
  context.on('request', (request) => {
    // Metro serves the code and assets that a phone has built in.
    if (/^https?:/.test(request.url()) && !request.url().startsWith(`${baseURL}/`))
      requests.push(request);
  });

  await driver.open('/');
  await driver.startWalk(DAY_WALK_TITLE);
  await driver.press('Record');
  await driver.walkTo(200);
  for (const screenName of ['Geology', 'Photos']) {
    await driver.press(screenName);
    await driver.waitUntilDrawn();
    await driver.press('Back');
  }
  await driver.press(/^Timescale/);
  await driver.press('Close');
  await driver.jumpToSelfieSpot();
  await driver.press(/^Take a selfie/);
  await driver.press('Take photo');
  await driver.press('Save to photos');
  await driver.press('Back to the walk');
  await driver.press('Report');
  await driver.press('Path blocked', 'radio');
  await driver.getControl('Description', 'textbox').fill('A tree has fallen across the path.');
  await driver.press('Send by email');
  await driver.press(/^Pause/);
  await driver.press('Finish');
  await driver.press('Finish and save');
  await driver.press('Export GPX');

  const requestLines = requests.map(
    (request) =>
      `${request.method()} ${request.url().replace(HOST_URL_PATTERN, '').replace(/^\d+/, '')}`,
  );
  expect([...new Set(requestLines)]).toEqual(['GET /catalogue.json', 'GET /british-camp-v1.zip']);
  const headerNames = (await Promise.all(requests.map((request) => request.allHeaders()))).flatMap(
    Object.keys,
  );
  expect(headerNames.filter((name) => !ANONYMOUS_HEADER_PATTERN.test(name))).toEqual([]);
});
