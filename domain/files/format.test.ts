import { formatFileName, formatFileSize, suggestTitle } from './format';

test.each([
  [1, '1 KB'],
  [49_152, '48 KB'],
  [2_516_582, '2.4 MB'],
  [1024 ** 3, '1,024 MB'],
])('%d bytes read as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

test.each([
  ['MOT 2026/27', 'MOT 2026 27.pdf'],
  ['../../Policy #4', 'Policy  4.pdf'],
  ['???', 'Document.pdf'],
  ['🚗'.repeat(100), `${'🚗'.repeat(60)}.pdf`],
])('the title %s makes a valid file name', (title, expected) => {
  expect(formatFileName(title, 'application/pdf')).toBe(expected);
});

test.each([
  ['Car_insurance.PDF', 'Car insurance'],
  ['.png', null],
])('the file name %s suggests the title %s', (fileName, expected) => {
  expect(suggestTitle(fileName)).toBe(expected);
});
