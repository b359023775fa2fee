import type { Schemas } from '@/api/types';

import { getUserOrRefuse, type Database } from '../database';
import { buildProfile } from '../factories';
import { Refusal } from '../replies';
import type { Router } from '../router';

const normaliseEmail = (email: string) => email.trim().toLowerCase();

/** Stores `user` and returns the token of a new session. */
export function createSession(database: Database, user: Schemas['Profile']): string {
  const token = `token-${Math.random().toString(36).slice(2)}`;
  database.userByEmail.set(user.email, user);
  database.emailByToken.set(token, user.email);
  return token;
}

export function addAccountRoutes(
  router: Router,
  database: Database,
  sendCode: (code: string) => void,
): void {
  router.on('post', '/auth/code', ({ body }) => {
    const email = normaliseEmail(body.email);
    const code = String(Math.floor(Math.random() * 1e6)).padStart(6, '0');
    database.codeByEmail.set(email, code);
    sendCode(code);
  });

  router.on('post', '/auth/verify', ({ body }) => {
    const email = normaliseEmail(body.email);
    if (database.codeByEmail.get(email) !== body.code.replace(/\s/g, '')) {
      throw new Refusal(400, 'CODE_INVALID');
    }
    database.codeByEmail.delete(email);
    const id = `user-${database.userByEmail.size + 1}`;
    const user = database.userByEmail.get(email) ?? buildProfile({ id, email, displayName: null });
    return { token: createSession(database, user) };
  });

  router.on('post', '/auth/sign-out', ({ token = '' }) => void database.emailByToken.delete(token));

  router.on('get', '/me', ({ token }) => getUserOrRefuse(database, token));

  router.on('patch', '/me', ({ token, body }) =>
    Object.assign(getUserOrRefuse(database, token), body),
  );

  router.on('post', '/areas/cities', () => ({
    items: [{ id: '2761369', name: 'Vienna', countryCode: 'AT', distanceKm: 1 }],
  }));

  router.on('put', '/me/home-area', ({ token, body }) => {
    const area = { neighbourhoodId: '871e15b71ffffff', cityId: body.cityId, countryCode: 'AT' };
    const homeArea = { ...area, centreLat: body.lat, centreLng: body.lng, cityName: 'Vienna', changeableAt: new Date().toISOString() };
    return Object.assign(getUserOrRefuse(database, token), area, { homeArea });
  });
}
