interface Worded {
  prompt: string;
  options?: { text: string }[];
  explanation?: string;
}

/** All the wording of a lesson's questions that may hold a reference. */
export function questionTexts(questions: Worded[]) {
  const texts = questions.flatMap(({ prompt, options = [], explanation = '' }) => [
    prompt,
    ...options.map(({ text }) => text),
    explanation,
  ]);
  return [...new Set(texts)].filter((text) => /\d/.test(text));
}
