import type { Schemas } from '@/api/types';

import type { SimulatedDevice } from '../device/simulatedDevice';
import { createDatabase, type Database } from './database';
import { createRouter, type Router } from './router';
import { addAccountRoutes, createSession } from './routes/accountRoutes';
import { addFieldRoutes } from './routes/fieldRoutes';
import { addMapRoutes } from './routes/mapRoutes';
import { addMediaRoutes } from './routes/mediaRoutes';
import { addProgressRoutes } from './routes/progressRoutes';
import { addRewardRoutes } from './routes/rewardRoutes';
import { addTreeRoutes } from './routes/treeRoutes';
import { createSocketHub, type SocketHub } from './socketHub';

/** A `Transport` that serves the core API from memory. `faultyTransport` makes it misbehave. */
export interface InMemoryServer extends Router, SocketHub {
  database: Database;
  /** Stores `user` and returns the token of a new session. */
  createSession(user: Schemas['Profile']): string;
}

/** Sign-in codes are recorded on `device` as `signInCode` outputs. */
export function createInMemoryServer(device: SimulatedDevice): InMemoryServer {
  const database = createDatabase();
  const router = createRouter();
  addAccountRoutes(router, database, (code) => device.recordOutput('signInCode', code));
  addMediaRoutes(router, database);
  addProgressRoutes(router, database);
  addRewardRoutes(router);
  addTreeRoutes(router, database);
  addFieldRoutes(router, database);
  addMapRoutes(router, database);
  return {
    ...router,
    ...createSocketHub(),
    database,
    createSession: (user) => createSession(database, user),
  };
}
