import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

const MAX_MESSAGE_COUNT = 100;
const MAX_RECEIPT_COUNT = 1000;

const createRequestError = (status, code) => [status, { errors: [{ code, message: code }] }];
const createMessageError = (error, token) => ({ status: 'error', message: `"${token}": ${error}`, details: { error } });

/** A loopback stand-in for Expo's push API, with its documented tickets, receipts, errors and limits. */
export async function startExpoPushServer({ accessToken }) {
  const messages = [];
  /** `[status, code]` for each of the next requests. */
  const requestErrors = [];
  /** Error codes by token. */
  const ticketErrors = new Map();
  const receiptErrors = new Map();
  const receipts = new Map();

  function createTicket(message) {
    const { to } = message;
    if (ticketErrors.has(to)) {
      return createMessageError(ticketErrors.get(to), to);
    }
    const id = randomUUID();
    messages.push(message);
    receipts.set(id, receiptErrors.has(to) ? createMessageError(receiptErrors.get(to), to) : { status: 'ok' });
    return { status: 'ok', id };
  }

  function createResponse({ url, headers }, body) {
    if (headers.authorization !== `Bearer ${accessToken}`) {
      return createRequestError(401, 'UNAUTHORIZED');
    }
    if (requestErrors.length > 0) {
      return createRequestError(...requestErrors.shift());
    }
    if (url === '/--/api/v2/push/send') {
      return body.length > MAX_MESSAGE_COUNT
        ? createRequestError(400, 'PUSH_TOO_MANY_NOTIFICATIONS')
        : [200, { data: body.map(createTicket) }];
    }
    if (url === '/--/api/v2/push/getReceipts') {
      return body.ids.length > MAX_RECEIPT_COUNT
        ? createRequestError(400, 'PUSH_TOO_MANY_RECEIPTS')
        : [200, { data: Object.fromEntries(body.ids.map((id) => [id, receipts.get(id)])) }];
    }
    return createRequestError(404, 'NOT_FOUND');
  }

  const httpServer = createServer(async (request, response) => {
    const body = await json(request.headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request);
    const [status, responseBody] = createResponse(request, body);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(responseBody));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    messages,
    requestErrors,
    ticketErrors,
    receiptErrors,
    reset() {
      messages.length = 0;
      ticketErrors.clear();
      receiptErrors.clear();
    },
    close: () => httpServer[Symbol.asyncDispose](),
  };
}
