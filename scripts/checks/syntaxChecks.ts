// Finds syntax errors without a compiler. Types and API names are not checked.
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { listFiles } from './listFiles';
import type { Checks } from './runChecks';

registerDynamicLanguage({ kotlin, swift });

/** The parser represents a missing token as an empty leaf, not as an ERROR. */
function listErrorLines(node: SgNode): number[] {
  const isInvalid =
    node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isInvalid
    ? [node.range().start.line + 1]
    : node.children().flatMap(listErrorLines);
}

function assertValidSyntax(language: string, extension: string): void {
  const files = listFiles('modules').filter(file => file.endsWith(extension));
  assert.ok(files.length > 0, `modules/ has no ${extension} file`);
  const errorLocations = files.flatMap(file => {
    const root = parse(language, readFileSync(file, 'utf8')).root();
    return listErrorLines(root).map(line => `${file}:${line}`);
  });
  assert.deepEqual(errorLocations, []);
}

export const SYNTAX_CHECKS: Checks = {
  'Swift files have no syntax error': () =>
    assertValidSyntax('swift', '.swift'),
  'Kotlin files have no syntax error': () => assertValidSyntax('kotlin', '.kt'),
};
