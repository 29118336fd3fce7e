import assert from 'node:assert/strict';
import { it } from 'node:test';
import { subtractRectangle } from '@earthshine/domain/sky/frame/rectangle';

const RECTANGLE = { left: 10, top: 10, right: 30, bottom: 20 };

function createLine([startX, startY, endX, endY]) {
  return { start: { x: startX, y: startY }, end: { x: endX, y: endY } };
}

for (const [behavior, line, expectedLines] of [
  [
    'splits a diagonal line',
    [40, 40, 0, 0],
    [
      [40, 40, 20, 20],
      [10, 10, 0, 0],
    ],
  ],
  [
    'shortens a vertical line that ends inside',
    [20, 0, 20, 16],
    [[20, 0, 20, 10]],
  ],
  ['removes a line that lies inside', [12, 15, 28, 15], []],
  ['keeps a line that passes a corner', [0, 15, 15, 0], [[0, 15, 15, 0]]],
  ['keeps a line along an edge', [0, 10, 40, 10], [[0, 10, 40, 10]]],
]) {
  it(`subtractRectangle ${behavior}`, () => {
    assert.deepEqual(
      subtractRectangle(createLine(line), RECTANGLE),
      expectedLines.map(createLine),
    );
  });
}
