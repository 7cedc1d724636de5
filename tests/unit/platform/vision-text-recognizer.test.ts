import type { RecognizedLine } from '@/platform/specs/NativeTextRecognitionIOS';
import { createVisionTextRecognizer } from '@/platform/vision-text-recognizer';
import type { TextBlock, TextRecognizer } from '@/services/camera';

const PHOTO_URI = 'file:///tmp/photo.jpeg';

function createRecognizer(recognizeLines = jest.fn()): TextRecognizer {
  return createVisionTextRecognizer({
    getSupportedLanguages: async () => ['zh-Hans', 'fr-FR', 'en-US'],
    recognizeLines,
  });
}

function recognizeBlocks(lines: RecognizedLine[]): Promise<TextBlock[]> {
  return createRecognizer(jest.fn().mockResolvedValue(lines)).recognizeText(PHOTO_URI, 'latin');
}

test('getSupportedScripts lists the scripts of this iOS version, Latin first', async () => {
  await expect(createRecognizer().getSupportedScripts()).resolves.toEqual(['latin', 'chinese']);
});

test("recognizeText requests only the script's supported languages", async () => {
  const recognizeLines = jest.fn().mockResolvedValue([]);

  await createRecognizer(recognizeLines).recognizeText(PHOTO_URI, 'latin');

  expect(recognizeLines).toHaveBeenCalledWith(PHOTO_URI, ['en-US', 'fr-FR']);
});

test('recognizeText rejects a script without a supported language', async () => {
  await expect(createRecognizer().recognizeText(PHOTO_URI, 'korean')).rejects.toThrow(
    'script korean',
  );
});

test('recognizeText resolves no blocks for a photo without text', async () => {
  await expect(recognizeBlocks([])).resolves.toEqual([]);
});

test('recognizeText starts a block after a wide line spacing', async () => {
  const blocks = await recognizeBlocks([
    { text: 'CHAPTER I', centerY: 0.1 },
    { text: 'There was no', centerY: 0.3 },
    { text: 'possibility of', centerY: 0.34 },
    { text: 'taking a walk', centerY: 0.385 },
  ]);

  expect(blocks).toEqual([
    { lines: ['CHAPTER I'] },
    { lines: ['There was no', 'possibility of', 'taking a walk'] },
  ]);
});

test('recognizeText continues a block at the top of the next column', async () => {
  const blocks = await recognizeBlocks([
    { text: 'There was no', centerY: 0.86 },
    { text: 'possibility of', centerY: 0.9 },
    { text: 'taking a walk', centerY: 0.1 },
    { text: 'that day.', centerY: 0.14 },
  ]);

  expect(blocks).toEqual([
    { lines: ['There was no', 'possibility of', 'taking a walk', 'that day.'] },
  ]);
});
