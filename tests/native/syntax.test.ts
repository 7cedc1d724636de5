import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { listKotlinFiles, listSwiftFiles, readText } from './support/project-files';

registerDynamicLanguage({ kotlin, swift });

/** The parser marks unexpected text with an ERROR node, and a missing token with an empty leaf. */
function findErrorNodes(node: SgNode): SgNode[] {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError ? [node] : node.children().flatMap(findErrorNodes);
}

function findErrorLines(language: 'kotlin' | 'swift', source: string): number[] {
  return findErrorNodes(parse(language, source).root()).map((node) => node.range().start.line + 1);
}

test.each([
  ['kotlin', 'fun getCount( { return 1 }'],
  ['swift', 'func getCount( -> Int { return 1 }'],
] as const)('the %s parser reports an unbalanced parenthesis', (language, source) => {
  expect(findErrorLines(language, source)).toContain(1);
});

test.each(listKotlinFiles())('%s has no syntax error', (filePath) => {
  expect(findErrorLines('kotlin', readText(filePath))).toEqual([]);
});

test.each(listSwiftFiles())('%s has no syntax error', (filePath) => {
  expect(findErrorLines('swift', readText(filePath))).toEqual([]);
});
