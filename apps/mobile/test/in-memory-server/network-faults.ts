import { ApiError, type ApiErrorCode } from '@takeout/domain/api/api-error';
import { createErrorResponse } from './router';

/** A prefix of the method and path: "PUT /favourites" matches every add, and "" every request. */
type RoutePrefix = string;

type Interceptor = (respond: () => Response) => Response | Promise<Response>;

/** Each fault lasts until the function that it returns is called, or for `count` requests. */
export function createNetworkFaults() {
  const faults = new Set<{ prefix: RoutePrefix; count: number; intercept: Interceptor }>();
  let isOffline = false;

  function addFault(prefix: RoutePrefix, count: number, intercept: Interceptor) {
    const fault = { prefix, count, intercept };
    faults.add(fault);
    return () => void faults.delete(fault);
  }

  async function deliverRequest(route: string, respond: () => Response): Promise<Response> {
    if (isOffline) throw new TypeError('Network request failed');
    const fault = [...faults].find(({ prefix }) => route.startsWith(prefix));
    if (!fault) return respond();
    if (--fault.count === 0) faults.delete(fault);
    return fault.intercept(respond);
  }

  const controls = {
    /** While offline, no request reaches the server. */
    setOffline(value: boolean) {
      isOffline = value;
    },

    /** Answers with an error instead of running the request. */
    failRequests(prefix: RoutePrefix, code: ApiErrorCode = 'internal_error', count = Infinity) {
      return addFault(prefix, count, () => createErrorResponse(new ApiError(code, 'Injected')));
    },

    /** Runs the request, then drops the connection. */
    loseResponses(prefix: RoutePrefix, count = Infinity) {
      return addFault(prefix, count, (respond) => {
        respond();
        throw new TypeError('Network request failed');
      });
    },

    /** Runs the request, and delivers its response when the returned function is called. */
    holdResponses(prefix: RoutePrefix, count = Infinity) {
      const deliveries: (() => void)[] = [];
      const removeFault = addFault(prefix, count, (respond) => {
        const response = respond();
        return new Promise((resolve) => deliveries.push(() => resolve(response)));
      });
      return () => {
        removeFault();
        for (const deliver of deliveries) deliver();
      };
    },
  };

  return { deliverRequest, controls };
}
