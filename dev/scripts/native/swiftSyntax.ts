import { readFileSync } from 'node:fs';

import swiftLanguage from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { listFiles } from './files';

registerDynamicLanguage({ swift: swiftLanguage });

/** Parses the Swift files with tree-sitter. This finds syntax errors, not type errors. */
export function findSwiftSyntaxProblems(iosDirectory: string): string[] {
  return listFiles(iosDirectory, '.swift').flatMap(filePath =>
    findInvalidNodes(parse('swift', readFileSync(filePath, 'utf8')).root()).map(
      node => `${filePath}:${node.range().start.line + 1}: syntax error`,
    ),
  );
}

function findInvalidNodes(node: SgNode): SgNode[] {
  // The parser recovers from a missing token, such as a bracket, by inserting an empty leaf.
  const isInvalid = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isInvalid ? [node] : node.children().flatMap(findInvalidNodes);
}
