import escapeHtml from 'escape-html';
import type { Mail } from '../ports/mailSender';

interface MailContent {
  heading: string;
  paragraphs: string[];
}

/** Renders the text and HTML bodies of a mail. All content is escaped. */
export function renderMail({ heading, paragraphs }: MailContent): Pick<Mail, 'text' | 'html'> {
  const paragraphsHtml = paragraphs
    .map((paragraph) => `<p style="white-space:pre-line">${escapeHtml(paragraph)}</p>`)
    .join('');
  return {
    text: [heading, ...paragraphs].join('\n\n'),
    html: `<!doctype html>
<html lang="en"><body style="margin:0;padding:24px;background:#ECEEFE;color:#0F172A;font:16px/1.5 Helvetica,Arial,sans-serif">
<div style="max-width:520px;margin:auto;padding:24px 32px;border-radius:20px;background:#FFFFFF">
<p style="color:#4338CA;font:600 20px Georgia,serif">Ripieno</p>
<h1 style="font-size:22px">${escapeHtml(heading)}</h1>${paragraphsHtml}
</div></body></html>`,
  };
}
