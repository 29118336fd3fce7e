import assert from 'node:assert/strict';
import { it } from 'node:test';
import { getCameraFieldOfViewDeg } from '@earthshine/domain/sky/fieldOfView';

it('gives the whole 67.3° of a 26 mm camera to a tall viewport', () => {
  assert.equal(
    getCameraFieldOfViewDeg(26, { width: 390, height: 760 }).toFixed(1),
    '67.3',
  );
});

it('narrows the field of view when a wide viewport crops the camera image', () => {
  assert.equal(
    getCameraFieldOfViewDeg(26, { width: 900, height: 800 }).toFixed(1),
    '36.8',
  );
});
