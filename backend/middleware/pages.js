import express from 'express';
import helmet from 'helmet';
import { renderMessage } from '../pages/layout.js';
import { authenticate } from './authenticate.js';
import { readBody } from './body.js';
import { dispatch } from './dispatch.js';
import { errorHandler } from './errors.js';
import { pageResponse } from './replies.js';

const parseForm = express.urlencoded({ limit: '256kb' });

export const pageHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      styleSrc: ["'unsafe-inline'"],
      imgSrc: ['data:'],
      formAction: ["'self'"],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
});

export const failurePage = ({ status, message }) =>
  pageResponse(renderMessage({ heading: 'That did not work', paragraphs: [`${message}.`] }), status);

/** A page takes the steps of any route, but reads a form and shows a refusal in it. */
export const pageSteps = (context, route) => {
  const { db, log, settings } = context;
  const showRefusal = (refusal, request, response) =>
    response.locals.call && route.refused
      ? route.refused({ ...response.locals.call, db, settings, refusal, form: request.body ?? {} })
      : failurePage(refusal);
  return [authenticate(context, route), readBody(parseForm), dispatch(context, route), errorHandler(log, showRefusal)];
};
