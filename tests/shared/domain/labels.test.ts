import { buildObject } from '../../../dev/fakeApi/records';
import { findObjectsByLabel } from '../../../src/shared/domain/labels';
import { indexById } from '../../support/operations';

const COMPRESSOR = buildObject({ code: 'CMP-01', serialNo: 'AA-5521' });
const PUMP = buildObject({ code: 'PMP-01', serialNo: '' });
const OBJECTS = indexById(COMPRESSOR, PUMP);

it.each([
  ['a printed label', `wrenchline:object:${COMPRESSOR.id}`],
  ['a code', 'CMP-01'],
  ['a serial number', 'AA-5521'],
  ['a code in lower case with a line break', ' cmp-01\r\n'],
])('resolves %s', (_description, text) => {
  expect(findObjectsByLabel(OBJECTS, text)).toEqual([COMPRESSOR]);
});

it.each([
  ['blank text', ' '],
  ['part of a code', 'CMP'],
  ['the label of an unknown object', `wrenchline:object:${buildObject().id}`],
])('finds nothing for %s', (_description, text) => {
  expect(findObjectsByLabel(OBJECTS, text)).toEqual([]);
});
