export type FaultEffect =
  /** Sends the request late. A delay beyond the request's timeout is a timeout. */
  | { type: 'delay'; delayMs: number }
  | { type: 'timeout' }
  | { type: 'dropRequest' }
  /** The server commits the request, and its response is lost. */
  | { type: 'dropResponse' }
  | { type: 'refuse'; status: number; code: string }
  /** Answers 200 with an HTML page. */
  | { type: 'captivePortal' };

export type Fault = FaultEffect & {
  /** Default: every method. */
  method?: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** A regular expression's source, such as `^/trees/`. Default: every path. */
  pathPattern?: string;
  /** How many more requests fail. Default: all of them. */
  remainingCount?: number;
};
