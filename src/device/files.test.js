import { File, Paths } from 'expo-file-system';
import { files } from './files';

function storeRecording(userId) {
  const source = new File(Paths.cache, 'recording.m4a');
  source.create({ overwrite: true });
  return files.storeFile({ userId, uri: source.uri, type: 'audio/mp4' });
}

async function isStored(storedFile) {
  return new File(await files.getFileUri(storedFile)).exists;
}

test('a stored file is uploaded from the document directory', async () => {
  const storedFile = await storeRecording('alex');
  expect(await files.createUploadPart(storedFile)).toEqual({
    uri: expect.stringContaining(Paths.document.uri),
    name: expect.stringMatching(/\.m4a$/),
    type: 'audio/mp4',
  });
});

test('deleting one user’s files keeps another’s', async () => {
  const [alexFile, samFile] = [await storeRecording('alex'), await storeRecording('sam')];
  await files.deleteFiles('alex');
  expect([await isStored(alexFile), await isStored(samFile)]).toEqual([false, true]);
});

test('a stream is written to the cache chunk by chunk', async () => {
  const content = new ReadableStream({
    start(controller) {
      controller.enqueue(Uint8Array.of(1, 2));
      controller.enqueue(Uint8Array.of(3));
      controller.close();
    },
  });
  const uri = await files.writeCacheFile({ name: 'export.zip', content });
  expect([...(await new File(uri).bytes())]).toEqual([1, 2, 3]);
});
