import { html, type Markup } from '@pathlamp/domain/html';

export interface Person {
  name: string;
  email: string;
}

function page(title: string, content: Markup) {
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>${title}</title>
      <style>
        body {
          max-width: 380px;
          margin: 32px auto;
          padding: 0 20px;
          font:
            16px/1.5 system-ui,
            sans-serif;
        }
        form {
          display: grid;
          gap: 10px;
          margin: 20px 0;
        }
        button,
        input:not([type='checkbox']) {
          padding: 12px;
          border: 1px solid gray;
          border-radius: 10px;
          font: inherit;
        }
        small {
          display: block;
        }
      </style>
      <h1>${title}</h1>
      ${content}
    </html>`.markup;
}

export function chooserPage(provider: string, people: Person[]) {
  const choice = ({ name, email }: Person) =>
    html`<button name="email" value="${email}">${name} <small>${email}</small></button>`;
  return page(
    'Who is signing in?',
    html`<p>This page stands in for ${provider} during development.</p>
      <form method="post"><input type="hidden" name="verified" value="on" />${people.map(choice)}</form>
      <form method="post">
        <label for="email">Email</label>
        <input id="email" name="email" type="email" required />
        <label for="name">Name</label>
        <input id="name" name="name" />
        <label><input name="verified" type="checkbox" checked /> ${provider} has verified it</label>
        <button>Continue</button>
        <button name="cancel" value="on" formnovalidate>Cancel</button>
      </form>`,
  );
}

/** OpenID's form_post: a page that posts the answer back to whoever asked. */
export function answerPage(address: string, answer: Record<string, string>) {
  const fields = Object.entries(answer).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
  return page(
    'Returning to Pathlamp',
    html`<form method="post" action="${address}">${fields}</form>
      <script>
        document.forms[0].submit();
      </script>`,
  );
}
