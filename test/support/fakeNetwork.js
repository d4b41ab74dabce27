/** A connection to the real server that a test can cut, and on which it can stub routes. */
export function createFakeNetwork() {
  const listeners = new Set();
  const stubsByRoute = new Map();
  const abortFunctions = [];

  const network = {
    isOnline: true,
    /** Every request so far, as "GET /me". */
    requestLog: [],

    subscribe(listener) {
      listeners.add(listener);
      listener(network.isOnline);
      return () => {
        listeners.delete(listener);
      };
    },

    setIsOnline(isOnline) {
      network.isOnline = isOnline;
      if (!isOnline) {
        abortFunctions.splice(0).forEach((abortRequest) => abortRequest());
      }
      listeners.forEach((listener) => listener(isOnline));
    },

    /**
     * @param {string} route Such as "GET /me".
     * @param {(request: Request) => Response | Promise<Response>} createResponse
     * @returns {() => void} Removes the stub.
     */
    stubRoute(route, createResponse) {
      stubsByRoute.set(route, createResponse);
      return () => stubsByRoute.delete(route);
    },

    stubProblem: (route, problem) =>
      network.stubRoute(route, () => Response.json(problem, { status: problem.status })),

    async fetch(request) {
      if (!network.isOnline) {
        throw new TypeError('Network request failed because isOnline=false');
      }
      const route = `${request.method} ${new URL(request.url).pathname}`;
      network.requestLog.push(route);
      if (stubsByRoute.has(route)) {
        return stubsByRoute.get(route)(request);
      }
      const requestController = new AbortController();
      // The listener refers to `request`, whose signal stops following its source once collected.
      const abortRequest = () => requestController.abort(request.signal.reason);
      request.signal.addEventListener('abort', abortRequest);
      abortFunctions.push(abortRequest);
      return fetch(request, { signal: requestController.signal });
    },
  };
  return network;
}
