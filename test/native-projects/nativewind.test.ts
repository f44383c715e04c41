import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import ts from 'typescript';

function hasClassInName(node: ts.Node): boolean {
  const { name } = node as ts.NamedDeclaration;
  return name !== undefined && ts.isIdentifier(name) && /class/i.test(name.text);
}

/** A class list is a string inside a prop, variable or function whose name contains "class". */
function isClassList(node: ts.Node): node is ts.StringLiteral {
  if (!ts.isStringLiteral(node)) return false;
  const isCompared =
    ts.isBinaryExpression(node.parent) && node.parent.operatorToken.getText().endsWith('==');
  return !isCompared && ts.findAncestor(node, hasClassInName) !== undefined;
}

function listClassNames(node: ts.Node): string[] {
  if (isClassList(node)) return node.text.split(' ').filter(className => className !== '');
  return node.getChildren().flatMap(listClassNames);
}

function readClassNames(filePath: string): string[] {
  const sourceText = readFileSync(filePath, 'utf8');
  return listClassNames(ts.createSourceFile(filePath, sourceText, ts.ScriptTarget.Latest, true));
}

/** Runs the two steps that NativeWind runs in Metro: Tailwind's CLI, then its own compiler. */
function compileClassNames(classNames: string[]) {
  const directory = mkdtempSync(path.join(tmpdir(), 'samesky-classes-'));
  const contentPath = path.join(directory, 'classes.txt');
  try {
    writeFileSync(contentPath, classNames.join('\n'));
    const css = execFileSync(
      process.execPath,
      ['node_modules/tailwindcss/lib/cli.js', '--input=global.css', `--content=${contentPath}`],
      { env: { ...process.env, NATIVEWIND_OS: 'ios' }, stdio: 'pipe' },
    );
    return cssToReactNativeRuntime(css, { inlineRem: 16 }).rules ?? {};
  } finally {
    rmSync(directory, { recursive: true });
  }
}

function listUnsupportedClassNames(classNames: string[]): string[] {
  const rules = compileClassNames(classNames);
  return classNames.filter(className => {
    const rule = rules[className];
    // Vendor-prefixed copies of a supported property also cause warnings.
    return !rule || rule.warnings?.some(warning => !warning.property.startsWith('-'));
  });
}

test('compiles every class of the phone app to a native style', () => {
  const classNames = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter(fileName => fileName.endsWith('.tsx'))
    .flatMap(fileName => readClassNames(path.join('src', fileName)));

  expect(listUnsupportedClassNames([...new Set(classNames)])).toEqual([]);
});

test('finds classes in props, conditions and variant maps', () => {
  expect(readClassNames('src/shared/components/Button.tsx')).toEqual(
    expect.arrayContaining(['text-center', 'opacity-40', 'bg-dangerSurface']),
  );
});

test('reports web-only and misspelled classes', () => {
  const classNames = ['grid', 'cursor-pointer', 'bg-primray'];

  expect(listUnsupportedClassNames(classNames)).toEqual(classNames);
});
