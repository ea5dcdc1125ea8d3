import { createCatalogueApi } from '../catalogueApi';

/** Axios chooses its transport when it is imported. This is the one that React Native provides. */
jest.mock('axios', () => {
  globalThis.XMLHttpRequest = class {
    static latest;
    headers = {};
    onloadend = null;
    constructor() {
      globalThis.XMLHttpRequest.latest = this;
    }
    open(method, url) {
      Object.assign(this, { method, url });
    }
    setRequestHeader(name, value) {
      this.headers[name] = value;
    }
    getAllResponseHeaders() {
      return '';
    }
    send() {}
  };
  return jest.requireActual('axios');
});

const CATALOGUE_URL = 'https://walks.example/catalogue.json';

function startRequest() {
  const text = createCatalogueApi(CATALOGUE_URL).fetchCatalogueText();
  return { text, request: XMLHttpRequest.latest };
}

function respond(request, status, responseText) {
  Object.assign(request, { status, responseText }).onloadend();
}

test('the body is returned unparsed', async () => {
  const { text, request } = startRequest();
  respond(request, 200, '[ ]');
  expect(await text).toBe('[ ]');
});

test.each([204, 404, 500])('status %d rejects', async (status) => {
  const { text, request } = startRequest();
  respond(request, status, '');
  await expect(text).rejects.toThrow(String(status));
});

test('the request times out after 10 s', async () => {
  const { text, request } = startRequest();
  request.ontimeout();
  await expect(text).rejects.toThrow('timeout of 10000ms exceeded');
});

test('the request carries no cookie or identifying header', () => {
  const { request } = startRequest();
  expect(request).toMatchObject({ method: 'GET', url: CATALOGUE_URL, withCredentials: false });
  expect(Object.keys(request.headers)).toEqual(['Accept', 'Cache-Control']);
});
