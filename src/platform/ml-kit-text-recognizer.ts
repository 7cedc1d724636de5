import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import type { TextRecognizer, TextScript } from '@/services/camera';

const ML_KIT_SCRIPTS = new Map<TextScript, TextRecognitionScript>([
  ['latin', TextRecognitionScript.LATIN],
  ['chinese', TextRecognitionScript.CHINESE],
  ['japanese', TextRecognitionScript.JAPANESE],
  ['korean', TextRecognitionScript.KOREAN],
  ['devanagari', TextRecognitionScript.DEVANAGARI],
]);

export const mlKitTextRecognizer: TextRecognizer = {
  async getSupportedScripts() {
    return [...ML_KIT_SCRIPTS.keys()];
  },

  async recognizeText(photoUri, script) {
    const mlKitScript = ML_KIT_SCRIPTS.get(script);
    if (!mlKitScript) {
      throw new Error(`ML Kit does not support script ${script}`);
    }
    const { blocks } = await TextRecognition.recognize(photoUri, mlKitScript);
    // ML Kit does not guarantee the order of blocks.
    return [...blocks]
      .sort((first, second) => (first.frame?.top ?? 0) - (second.frame?.top ?? 0))
      .map((block) => ({ lines: block.lines.map((line) => line.text) }));
  },
};
