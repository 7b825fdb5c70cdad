import escapeHtml from 'escape-html';
import type { Mail } from '../ports/mailSender';

interface MailLink {
  label: string;
  url: string;
}

interface MailContent {
  heading: string;
  paragraphs: string[];
  button?: MailLink;
  footerLink?: MailLink;
}

const BUTTON_STYLE =
  'display:inline-block;padding:12px 24px;border-radius:14px;background:#4F46E5;color:#FFFFFF;font-weight:600;text-decoration:none';
const FOOTER_LINK_STYLE = 'color:#475569;font-size:13px';

function renderLink(link: MailLink | undefined, style: string): string {
  return link
    ? `<p><a href="${escapeHtml(link.url)}" style="${style}">${escapeHtml(link.label)}</a></p>`
    : '';
}

/** Renders the text and HTML bodies of a mail. All content is escaped. */
export function renderMail({
  heading,
  paragraphs,
  button,
  footerLink,
}: MailContent): Pick<Mail, 'text' | 'html'> {
  const linkLines = [button, footerLink].flatMap((link) =>
    link ? `${link.label}: ${link.url}` : [],
  );
  const paragraphsHtml = paragraphs
    .map((paragraph) => `<p>${escapeHtml(paragraph).replaceAll('\n', '<br>')}</p>`)
    .join('');
  return {
    text: [heading, ...paragraphs, ...linkLines].join('\n\n'),
    html: `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"></head>
<body style="margin:0;padding:24px;background:#ECEEFE;color:#0F172A;font:16px/1.5 Helvetica,Arial,sans-serif">
<div style="max-width:520px;margin:auto;padding:24px 32px;border-radius:20px;background:#FFFFFF">
<p style="color:#4338CA;font:600 20px Georgia,serif">Ripieno</p>
<h1 style="font-size:22px">${escapeHtml(heading)}</h1>${paragraphsHtml}${renderLink(button, BUTTON_STYLE)}
</div>
<div style="text-align:center">${renderLink(footerLink, FOOTER_LINK_STYLE)}</div>
</body></html>`,
  };
}
