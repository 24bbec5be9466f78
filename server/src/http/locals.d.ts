import type { Logger } from 'pino';

import type { Session } from '../auth/sessionService.js';

declare global {
  namespace Express {
    interface Locals {
      /** Set by logRequests. Its entries carry the request id. */
      logger: Logger;
      /** Set by requireSession. */
      session?: Session;
    }
  }
}
