const ONLY_THE_SHEET = `
  <style>
    @media screen { #printout { display: none } }
    @media print {
      html, body { height: auto; overflow: visible; background: none; color-scheme: light }
      body > :not(#printout) { display: none !important }
    }
  </style>`;

function layOut(html: string): void {
  document.getElementById('printout')?.remove();
  const sheet = Object.assign(document.createElement('div'), {
    id: 'printout',
    innerHTML: ONLY_THE_SHEET + html,
  });
  document.body.append(sheet);
}

/** A browser prints the page that it shows, so the page is swapped for the sheet on paper. */
export function print(html: string): void {
  layOut(html);
  window.print();
}

/** Has the browser's own Print command give the sheet too, until the returned function is called. */
export function offerForPrinting(html: () => string): () => void {
  const prepare = (): void => layOut(html());
  window.addEventListener('beforeprint', prepare);
  return () => {
    window.removeEventListener('beforeprint', prepare);
    document.getElementById('printout')?.remove();
  };
}
