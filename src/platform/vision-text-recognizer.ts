import type { TextBlock, TextRecognizer, TextScript } from '@/services/camera';
import type { RecognizedLine, Spec as VisionModule } from './specs/NativeTextRecognitionIOS';

const SCRIPT_LANGUAGES = new Map<TextScript, string[]>([
  ['latin', ['en-US', 'fr-FR', 'de-DE', 'es-ES', 'it-IT', 'pt-BR']],
  ['chinese', ['zh-Hans', 'zh-Hant']],
  ['japanese', ['ja-JP']],
  ['korean', ['ko-KR']],
  ['cyrillic', ['ru-RU', 'uk-UA']],
]);

/** A line spacing above this multiple of the median spacing starts a new block. */
const BLOCK_SPACING_RATIO = 1.5;

/** Vision reports lines only, so headings and page numbers are separated by their spacing. */
function groupLines(lines: RecognizedLine[]): TextBlock[] {
  const maxSpacing = getMedianSpacing(lines) * BLOCK_SPACING_RATIO;
  const blocks: TextBlock[] = [];
  let previousCenterY = 0;
  for (const { text, centerY } of lines) {
    const currentBlock = blocks.at(-1);
    if (currentBlock && centerY - previousCenterY <= maxSpacing) {
      currentBlock.lines.push(text);
    } else {
      blocks.push({ lines: [text] });
    }
    previousCenterY = centerY;
  }
  return blocks;
}

function getMedianSpacing(lines: RecognizedLine[]): number {
  const spacings = lines.flatMap((line, index) => {
    const nextLine = lines[index + 1];
    return nextLine ? [Math.abs(nextLine.centerY - line.centerY)] : [];
  });
  spacings.sort((first, second) => first - second);
  return spacings[Math.floor(spacings.length / 2)] ?? 0;
}

function getScriptLanguages(script: TextScript, supportedLanguages: string[]): string[] {
  const languages = SCRIPT_LANGUAGES.get(script) ?? [];
  return languages.filter((language) => supportedLanguages.includes(language));
}

export function createVisionTextRecognizer(vision: VisionModule): TextRecognizer {
  return {
    async getSupportedScripts() {
      const supportedLanguages = await vision.getSupportedLanguages();
      return [...SCRIPT_LANGUAGES.keys()].filter(
        (script) => getScriptLanguages(script, supportedLanguages).length > 0,
      );
    },

    async recognizeText(photoUri, script) {
      const languages = getScriptLanguages(script, await vision.getSupportedLanguages());
      if (languages.length === 0) {
        throw new Error(`Vision does not support script ${script}`);
      }
      return groupLines(await vision.recognizeLines(photoUri, languages));
    },
  };
}
