import { fileStorage } from './fileStorage';

const content = new Uint8Array([0, 1, 255]);

test('a file is written into a new directory, with no partial file left', async () => {
  await fileStorage.writeFile('files/first/a.pdf', content);
  expect(await fileStorage.listFiles('files/first')).toEqual(['files/first/a.pdf']);
});

test('a second write replaces the content', async () => {
  await fileStorage.writeFile('files/second/a.pdf', new Uint8Array(9));
  await fileStorage.writeFile('files/second/a.pdf', content);
  expect(await fileStorage.readFile('files/second/a.pdf')).toEqual(content);
});

test('a directory that does not exist has no files', async () => {
  expect(await fileStorage.listFiles('files/missing')).toEqual([]);
});

test('removing a file is idempotent', async () => {
  await fileStorage.writeFile('files/third/a.pdf', content);
  await fileStorage.removeFile('files/third/a.pdf');
  await fileStorage.removeFile('files/third/a.pdf');
  expect(await fileStorage.hasFile('files/third/a.pdf')).toBe(false);
});

test('React Native’s FormData encodes a stored file as a named part', async () => {
  const NativeFormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  const form = new NativeFormData();
  form.append('file', await fileStorage.getFormDataFile('files/a.pdf', 'application/pdf'));
  expect(form.getParts()).toMatchObject([
    {
      uri: expect.stringMatching(/^file:.*\/files\/a\.pdf$/),
      headers: {
        'content-disposition': 'form-data; name="file"; filename="a.pdf"',
        'content-type': 'application/pdf',
      },
    },
  ]);
});
