import { createServer, request as sendRequest } from 'node:http';
import { pipeline } from 'node:stream';

const HISTORY_PATH_PATTERN = /^\/api\/chats\/[^/]+\/messages/;

/** Passes requests to a test backend. A test can delay or fail those for message pages. */
export function createHttpRelay(backendUrl: string) {
  const history = {
    /** The query string of each request for a message page. */
    requests: [] as URLSearchParams[],
    mode: 'relay' as 'relay' | 'hold' | 'fail',
    /** In the mode `hold`: responses that the backend has produced and the app has not received. */
    heldResponses: [] as (() => void)[],
    releaseResponses() {
      history.mode = 'relay';
      history.heldResponses.splice(0).forEach(sendResponse => sendResponse());
    },
  };

  const server = createServer((request, response) => {
    const url = new URL(backendUrl + request.url);
    const isHistoryRequest = HISTORY_PATH_PATTERN.test(url.pathname);
    if (isHistoryRequest) history.requests.push(url.searchParams);
    if (isHistoryRequest && history.mode === 'fail') {
      response.writeHead(503).end();
      return;
    }

    const { method, headers } = request;
    const backendRequest = sendRequest(url, { method, headers }, backendResponse => {
      function sendResponse() {
        response.writeHead(backendResponse.statusCode ?? 502, backendResponse.headers);
        pipeline(backendResponse, response, () => {});
      }
      if (isHistoryRequest && history.mode === 'hold') history.heldResponses.push(sendResponse);
      else sendResponse();
    });
    request.pipe(backendRequest).on('error', () => response.destroy());
  });

  return { server, history };
}
