import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { checkProperty } from '../../support/checkProperty';
import {
  createMessage,
  ENGLAND_GRID,
  joinMessages,
} from '../../support/weather/gribFixtures';
import { createImportFixture } from '../../support/weather/importFixture';

const fixture = createImportFixture();
const { bytes: validFile } = createMessage();
const GRID_SECTION_OFFSET = 37;
const PACKING_SECTION_OFFSET = 143;

function replaceByte(offset, value) {
  return Buffer.from(validFile).fill(value, offset, offset + 1);
}

function createFile(fields) {
  return joinMessages(fields.map((field) => createMessage(field)));
}

function createSteps(forecastHours) {
  return createFile(forecastHours.map((forecastHour) => ({ forecastHour })));
}

async function importContent(content) {
  return fixture.importSource(
    await fixture.files.writeFile('invalid.grib2', content),
    true,
  );
}

const CASES = [
  ['an empty file', '', /invalid\.grib2: truncated message: 0 bytes/],
  ['a truncated file', validFile.subarray(0, 100), /truncated message: 100 of/],
  ['an HTML page', '\n<!DOCTYPE html><title>503</title>', /HTML or XML page/],
  ['another format', 'lat,lon,cloud\n51,0,40\n', /not GRIB2/],
  ['GRIB edition 1', replaceByte(7, 1), /GRIB edition 1/],
  [
    'a corrupt section length',
    replaceByte(PACKING_SECTION_OFFSET + 3, 9),
    /no valid section 5/,
  ],
  [
    'a run from the future',
    createFile([{ issuedAt: Date.UTC(2539, 0) }]),
    /2539.* is in the future/,
  ],
  ['an oversized message', replaceByte(11, 1), /oversized message/],
  [
    'an oversized grid',
    replaceByte(GRID_SECTION_OFFSET + 30, 1),
    /oversized grid/,
  ],
  [
    'a Lambert grid',
    replaceByte(GRID_SECTION_OFFSET + 13, 30),
    /unsupported grid \(template 3\.30\)/,
  ],
  [
    'westward scanning',
    replaceByte(GRID_SECTION_OFFSET + 71, 128),
    /scanning mode 128/,
  ],
  ['CCSDS packing', createFile([{ packingTemplate: 42 }]), /CCSDS packing/],
  [
    'a corrupt end marker',
    replaceByte(validFile.length - 1, 0),
    /no end marker/,
  ],
  [
    'a corrupt value count',
    replaceByte(PACKING_SECTION_OFFSET + 8, 3),
    /corrupt message/,
  ],
  [
    'an implausible value',
    createFile([{ getValue: () => 900 }]),
    /value 900 is outside/,
  ],
  [
    'a file without cloud cover',
    createFile([{ name: 'RH' }]),
    /no total cloud cover/,
  ],
  [
    'mixed grids',
    createFile([
      {},
      { forecastHour: 1, grid: { ...ENGLAND_GRID, firstLon: 9 } },
    ]),
    /grid .* differs/,
  ],
  [
    'a missing hourly step',
    createSteps([0, 1, 3, 4]),
    /missing step.* 1 and 3/,
  ],
  [
    'two missing hourly steps',
    createSteps([0, 1, 4, 5]),
    /missing step.* 1 and 4/,
  ],
  ['a missing 3-hourly step', createSteps([0, 3, 9]), /missing step.* 3 and 9/],
];

for (const [name, content, expectedMessage] of CASES) {
  it(`rejects ${name}, leaving the previous run in use`, async () => {
    await fixture.importFields([{ getValue: () => 15 }]);

    await assert.rejects(importContent(content), expectedMessage);

    assert.deepEqual(await fixture.readCloudCover(), [15]);
  });
}

it('rejects a file that is cut anywhere inside its last message', () =>
  checkProperty(
    fc.asyncProperty(
      fc.integer({ min: 1, max: validFile.length - 1 }),
      (byteCount) =>
        assert.rejects(
          importContent(createSteps([0, 1]).subarray(0, -byteCount)),
          /truncated/,
        ),
    ),
    50,
  ));

it('rejects a directory without GRIB2 files', async () => {
  await assert.rejects(
    fixture.importSource(fixture.files.directory),
    /no file name ends in \.grib2/,
  );
});
