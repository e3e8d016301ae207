import { GET_HEALTH_SCHEMA } from './schemas.mjs';

export function addHealthRoute(app, { repository }) {
  app.get('/health', { schema: GET_HEALTH_SCHEMA }, async () => {
    await repository.checkConnection();
    return { status: 'ok' };
  });
}
