import { subscribeToEvents } from '../../../App/Services/EventStream';

jest.useFakeTimers();

const requests: FakeRequest[] = [];

/** The part of XMLHttpRequest that react-native-sse uses. */
class FakeRequest {
  static LOADING = 3;
  static DONE = 4;
  readyState = 0;
  status = 0;
  responseText = '';
  onreadystatechange = () => {};
  onerror = () => {};
  open() {}
  setRequestHeader() {}
  abort() {}

  send() {
    requests.push(this);
  }

  respond(status: number, readyState: number, responseText = '') {
    Object.assign(this, { status, readyState, responseText });
    this.onreadystatechange();
  }
}

function openStream() {
  requests.length = 0;
  jest.clearAllTimers();
  Object.assign(globalThis, { XMLHttpRequest: FakeRequest });
  const handlers = {
    onInboxChange: jest.fn(),
    onPendingPush: jest.fn(),
    onUnauthorized: jest.fn(),
  };
  const unsubscribe = subscribeToEvents('/api', 'token', handlers);
  jest.runOnlyPendingTimers();
  return { handlers, request: requests[0], unsubscribe };
}

test('an event calls its handler', () => {
  const { handlers, request } = openStream();

  request.respond(200, FakeRequest.LOADING, 'event: push\r\ndata: {}\r\n\r\n');

  expect(handlers.onPendingPush).toHaveBeenCalledTimes(1);
  expect(handlers.onInboxChange).not.toHaveBeenCalled();
});

test('a network error leads to one reconnect', () => {
  const { request } = openStream();

  request.onerror();
  jest.advanceTimersByTime(60_000);

  expect(requests).toHaveLength(2);
});

test('a server error leads to one reconnect', () => {
  const { request } = openStream();

  request.respond(502, FakeRequest.DONE);
  jest.advanceTimersByTime(60_000);

  expect(requests).toHaveLength(2);
});

test('unsubscribing cancels a pending reconnect', () => {
  const { request, unsubscribe } = openStream();
  request.onerror();

  unsubscribe();
  jest.advanceTimersByTime(60_000);

  expect(requests).toHaveLength(1);
});

test('a 401 is reported', () => {
  const { handlers, request } = openStream();

  request.respond(401, FakeRequest.DONE);

  expect(handlers.onUnauthorized).toHaveBeenCalled();
});
