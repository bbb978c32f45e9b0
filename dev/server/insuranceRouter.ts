import express, { Router } from 'express';

export function createInsuranceRouter(): Router {
  return Router()
    .use('/media', express.static('media'))
    .get('/sample-insurance', (_request, response) =>
      response.sendFile('sampleInsurance.html', { root: 'dev/server' }),
    );
}
