import { Router } from 'express';

export function createRegistryRouter(): Router {
  return Router();
}
