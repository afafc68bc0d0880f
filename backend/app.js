import { notFound } from '@kettlehour/rules/refusal';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import pinoHttp from 'pino-http';
import { createAdmission } from './middleware/admission.js';
import { authenticate } from './middleware/authenticate.js';
import { readBody } from './middleware/body.js';
import { dispatch } from './middleware/dispatch.js';
import { errorHandler } from './middleware/errors.js';
import { failurePage, pageHeaders, pageSteps } from './middleware/pages.js';

// A path can hold a secret, such as a calendar link, so the log names the route instead.
const describeRequest = (request, response, { responseTime }) => ({
  method: request.method,
  route: request.route?.path,
  status: response.statusCode,
  ms: responseTime,
});

const logRequests = (logger) =>
  pinoHttp({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, _error, entry) => describeRequest(request, response, entry),
  });

// For slow gym wifi. Small answers fit in a packet or two as they are.
const compress = compression({ threshold: '2kb' });

const servePages = (app, context, pages) => {
  const firstSteps = [logRequests(context.log), pageHeaders, compress];
  for (const [signature, route] of Object.entries(pages)) {
    const [method, path] = signature.split(' ');
    app[method.toLowerCase()](path, firstSteps, pageSteps(context, route));
  }
  app.use(errorHandler(context.log, failurePage));
};

export const createApp = (context, routes, pages) => {
  const app = express();
  const admission = createAdmission();
  app.disable('x-powered-by');
  app.set('trust proxy', context.settings.trustedProxies);
  app.use('/api', admission.enter);
  app.use('/api', logRequests(context.log), helmet({ crossOriginResourcePolicy: { policy: 'same-site' } }));
  app.use('/api', compress);
  for (const [signature, route] of Object.entries(routes)) {
    const [method, path] = signature.split(' ');
    if (!route.access) throw new Error(`${signature} does not say who may call it`);
    const steps = [authenticate(context, route), admission.leave, readBody(route.upload), dispatch(context, route)];
    app[method.toLowerCase()](`/api${path}`, ...steps);
  }
  app.use('/api', (_request, _response, next) => next(notFound('address')));
  app.use('/api', errorHandler(context.log));
  servePages(app, context, pages);
  return app;
};
