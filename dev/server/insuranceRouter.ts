import { Router } from 'express';

export function createInsuranceRouter(): Router {
  return Router();
}
