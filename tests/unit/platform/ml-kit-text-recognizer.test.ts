import TextRecognition, { type TextBlock } from '@react-native-ml-kit/text-recognition';
import { mlKitTextRecognizer } from '@/platform/ml-kit-text-recognizer';

const PHOTO_URI = 'file:///cache/photo.jpg';
const recognize = jest.spyOn(TextRecognition, 'recognize');

function createBlock(top: number, lines: string[]): TextBlock {
  return {
    text: lines.join('\n'),
    frame: { top, left: 0, width: 900, height: 100 },
    lines: lines.map((text) => ({ text, elements: [], recognizedLanguages: [] })),
    recognizedLanguages: [],
  };
}

beforeEach(() => {
  recognize.mockResolvedValue({ text: '', blocks: [] });
});

test('getSupportedScripts lists the bundled models, Latin first', async () => {
  const expectedScripts = ['latin', 'chinese', 'japanese', 'korean', 'devanagari'];

  await expect(mlKitTextRecognizer.getSupportedScripts()).resolves.toEqual(expectedScripts);
});

test('recognizeText orders the blocks from top to bottom', async () => {
  recognize.mockResolvedValue({
    text: '',
    blocks: [createBlock(400, ['There was no', 'possibility']), createBlock(80, ['CHAPTER I'])],
  });

  await expect(mlKitTextRecognizer.recognizeText(PHOTO_URI, 'latin')).resolves.toEqual([
    { lines: ['CHAPTER I'] },
    { lines: ['There was no', 'possibility'] },
  ]);
});

test('recognizeText resolves no blocks for a photo without text', async () => {
  await expect(mlKitTextRecognizer.recognizeText(PHOTO_URI, 'latin')).resolves.toEqual([]);
});

test("recognizeText selects the script's model", async () => {
  await mlKitTextRecognizer.recognizeText(PHOTO_URI, 'japanese');

  expect(recognize).toHaveBeenLastCalledWith(PHOTO_URI, 'Japanese');
});

test('recognizeText rejects a script without a model', async () => {
  await expect(mlKitTextRecognizer.recognizeText(PHOTO_URI, 'cyrillic')).rejects.toThrow(
    'script cyrillic',
  );
});
