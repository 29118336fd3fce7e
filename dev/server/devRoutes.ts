import express, { Router } from 'express';
import { parseInput } from '../../server/src/http/parseInput';
import { type DevConditions, overridesSchema } from './DevConditions';
import type { Mailbox } from './Mailbox';

export function createDevRouter(
  conditions: DevConditions,
  mailbox: Mailbox,
  isWeatherStandIn: boolean,
): Router {
  const router = Router();

  router.get('/dev/conditions', (_request, response) => {
    response.json({ ...conditions.overrides, isWeatherStandIn });
  });

  // Replaces all overrides, so an empty object removes them.
  router.put('/dev/conditions', express.json(), (request, response) => {
    conditions.setOverrides(parseInput(overridesSchema, request.body));
    response.json(conditions.overrides);
  });

  router.get('/dev/mail', (_request, response) => {
    response.json({ items: mailbox.messages });
  });

  return router;
}
