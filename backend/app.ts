import { API_HEADER } from '@pathlamp/domain/endpoint';
import express, { type RequestHandler } from 'express';
import type { Services } from './context';
import { appLinks } from './middleware/appLinks';
import { replyWithError } from './middleware/errors';
import { logRequests } from './middleware/requestLog';
import { securityHeaders } from './middleware/securityHeaders';
import { notFound } from './refusal';
import { routes } from './routes';
import { openApiRoute } from './routes/openApi';
import { mountRoutes } from './routes/route';

export function createApp(services: Services, webApp?: RequestHandler) {
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.set('trust proxy', services.settings.TRUSTED_PROXIES);
  app.use(logRequests(services.log), securityHeaders(services.settings));

  const refuseUnknown = () => {
    throw notFound('address');
  };
  const api = express.Router();
  api.use((_request, response, next) => {
    response.setHeader(API_HEADER, '1');
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  mountRoutes(api, [...routes, openApiRoute(routes)], services);
  app.use('/api', api, refuseUnknown);

  app.use('/.well-known', appLinks(services.settings), refuseUnknown);
  if (webApp) app.use(webApp);
  app.use(refuseUnknown);
  app.use(replyWithError);
  return app;
}
