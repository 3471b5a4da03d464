import type { InjectedResponse } from "./error-responses";
import { matchesRoute, type Route } from "./route";

export interface FaultRoute extends Route {
  /** How many of the next matching requests are affected. Defaults to 1; `Infinity` lasts until `clear`. */
  times?: number;
  /** Called for each affected request. */
  onMatch?: () => void;
}

/** One request on its way through the proxy. */
export interface Exchange {
  /** Has the homeserver handle the request. The returned function delivers its response. */
  forward(): Promise<() => void>;
  respond(response: InjectedResponse): void;
  dropConnection(): void;
}

export interface HeldResponse {
  /** Resolves once the homeserver has handled the request. */
  handled: Promise<void>;
  release(): void;
  drop(): void;
}

type ExchangeHandler = (exchange: Exchange) => void | Promise<void>;

function createDeferred<Value>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>(
    resolvePromise => (resolve = resolvePromise)
  );
  return { promise, resolve };
}

/** Faults apply to requests that arrive later, in the order in which they were added. */
export class Faults {
  private isReachable = true;
  private rules: {
    route: FaultRoute;
    remainingCount: number;
    handleExchange: ExchangeHandler;
  }[] = [];

  constructor(private readonly closeConnections: () => void) {}

  /** Answers without passing the request to the homeserver. */
  respond(route: FaultRoute, response: InjectedResponse): void {
    this.addRule(route, exchange => exchange.respond(response));
  }

  /** Closes the connection without passing the request to the homeserver. */
  dropRequest(route: FaultRoute): void {
    this.addRule(route, exchange => exchange.dropConnection());
  }

  /** Closes the connection after the homeserver has handled the request. */
  dropResponse(route: FaultRoute): void {
    this.holdResponse(route).drop();
  }

  holdResponse(route: FaultRoute): HeldResponse {
    const handled = createDeferred<void>();
    const shouldDeliver = createDeferred<boolean>();
    this.addRule(route, async exchange => {
      const deliverResponse = await exchange.forward();
      handled.resolve();
      if (await shouldDeliver.promise) deliverResponse();
      else exchange.dropConnection();
    });
    return {
      handled: handled.promise,
      release: () => shouldDeliver.resolve(true),
      drop: () => shouldDeliver.resolve(false)
    };
  }

  /** While unreachable, every connection is reset, including open long-polls. */
  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    if (!isReachable) this.closeConnections();
  }

  clear(): void {
    this.rules = [];
    this.isReachable = true;
  }

  /** Called by the proxy for each request. */
  async handleExchange(
    request: { method: string; path: string },
    exchange: Exchange
  ): Promise<void> {
    if (!this.isReachable) return exchange.dropConnection();
    const rule = this.rules.find(
      ({ route, remainingCount }) =>
        remainingCount > 0 && matchesRoute(route, request)
    );
    if (rule) {
      rule.remainingCount -= 1;
      rule.route.onMatch?.();
      return rule.handleExchange(exchange);
    }
    const deliverResponse = await exchange.forward();
    deliverResponse();
  }

  private addRule(
    { times = 1, ...route }: FaultRoute,
    handleExchange: ExchangeHandler
  ): void {
    this.rules.push({ route, remainingCount: times, handleExchange });
  }
}
