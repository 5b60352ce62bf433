import type { PublicConfig } from '@geofence/contract';
import { openRoute } from './route';
import type { Services } from './services';

export const statusRoutes = ({ database }: Services, config: PublicConfig) => [
  openRoute({
    method: 'GET',
    url: '/health',
    summary: 'Whether the database answers',
    access: 'public',
    async handle() {
      await database.db
        .selectFrom('settings')
        .select('name')
        .limit(1)
        .execute();
      return { status: 'ok' };
    },
  }),

  openRoute({
    method: 'GET',
    url: '/config',
    summary: 'What the browser build needs before anyone signs in',
    access: 'public',
    handle: () => config,
  }),
];
