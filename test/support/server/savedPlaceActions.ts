import { randomUUID } from 'node:crypto';
import { DEFAULT_NOW } from './serverFixture';

export function putPlace({ api }, user, fields = {}) {
  return api
    .put(`/saved-places/${fields.id ?? randomUUID()}`)
    .set(user.headers)
    .send({
      name: 'Cabin',
      lat: 69.65,
      lon: 18.96,
      updatedAt: DEFAULT_NOW,
      ...fields,
    });
}
