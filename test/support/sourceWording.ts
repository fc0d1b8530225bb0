import ts from 'typescript';

const SHOWN_PROPS =
  /^(\w*[lL]abel|title|heading|detail|\w*[mM]essage|hint|accessibilityHint|placeholder|alt|aria-label|aria-valuetext)$/;
const SENTENCE = /^\s*\p{Lu}[\p{Ll}’']*,? \p{Ll}{2,}(?![\p{Ll}-])/u;
const CLASS_NAMES = /^\p{Ll}+-/u;
const KEY = /^[\w*-]+(\.[\w*-]+)+$/;

/** A template has a star for each of its holes. */
function textOf(node) {
  if (ts.isTemplateExpression(node))
    return [node.head, ...node.templateSpans.map(({ literal }) => literal)].map(({ text }) => text).join('*');
  return ts.isStringLiteralLike(node) || ts.isJsxText(node) ? node.text : undefined;
}

function isShown(node) {
  const { parent } = node;
  if (ts.isJsxElement(parent) || ts.isJsxFragment(parent)) return true;
  if (ts.isJsxExpression(parent) || ts.isConditionalExpression(parent)) return isShown(parent);
  return (
    (ts.isJsxAttribute(parent) || ts.isPropertyAssignment(parent)) &&
    parent.initializer === node &&
    SHOWN_PROPS.test(parent.name.text)
  );
}

/** A plain `Error` is for whoever reads the log. A screen never shows its words. */
const isForLog = (node) =>
  ts.findAncestor(node, (outer) => ts.isNewExpression(outer) && outer.expression.getText() === 'Error');

/** The keys that a source file may be naming, and the words that it shows without one. */
export function wordingIn(name, source) {
  const [keys, literals] = [[], []];
  function visit(node) {
    const text = textOf(node) ?? '';
    const hasWords = /(?<![&\p{L}])\p{L}{2}/u.test(text) && !CLASS_NAMES.test(text);
    if (KEY.test(text) && /\w/.test(text)) keys.push(text);
    else if (hasWords && (isShown(node) || (SENTENCE.test(text) && !isForLog(node))))
      literals.push(text.trim());
    ts.forEachChild(node, visit);
  }
  visit(ts.createSourceFile(name, source, ts.ScriptTarget.Latest, true));
  return { keys, literals };
}

export function unusedAmong(keys, named) {
  const whole = new Set(named);
  const patterns = [...whole]
    .filter((key) => key.includes('*'))
    .map((key) => new RegExp(`^${key.replaceAll('.', '\\.').replaceAll('*', '[^.]*')}$`));
  // A page of text is read as one object.
  const pageOf = (key) => key.split('.').slice(0, 2).join('.');
  return keys.filter(
    (key) => !whole.has(key) && !whole.has(pageOf(key)) && !patterns.some((pattern) => pattern.test(key)),
  );
}
