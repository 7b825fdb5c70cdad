import escapeHtml from 'escape-html';

const MAX_DESCRIPTION_LENGTH = 200;

/** Gives the web app's `index.html` the title and description of one link. */
export function renderAppPage(
  indexHtml: string,
  preview: { title: string; description: string },
  publicUrl: string,
): string {
  const title = escapeHtml(preview.title);
  const description = escapeHtml(
    Array.from(preview.description).slice(0, MAX_DESCRIPTION_LENGTH).join(''),
  );
  const tags = `<title>${title}</title>
    <meta name="description" content="${description}" />
    <meta property="og:site_name" content="Ripieno" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:image" content="${publicUrl}/icon-512.png" />`;
  // A replacement string would expand patterns such as `$&` in users' text.
  return indexHtml.replace(/<title>.*<\/title>/, () => tags);
}
