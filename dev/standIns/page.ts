/** A plain page for a stand-in. The caller escapes what it puts in. */
export function page(title: string, body: string): string {
  return `<!doctype html>
    <html lang="en-GB">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <link rel="icon" href="data:,">
    <title>${title}</title>
    <style>
      :root { color-scheme: light dark; font: 16px/1.5 system-ui }
      body { max-width: 30rem; margin: 3rem auto; padding: 0 1.5rem }
      input, button { display: block; box-sizing: border-box; width: 100%; margin: .5rem 0; padding: .7rem; font: inherit }
      pre { white-space: pre-wrap; font: inherit }
    </style>
    <h1>${title}</h1>
    ${body}`;
}
