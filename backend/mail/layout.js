import { escape, FONT } from './html.js';

const paragraphHtml = (text) => `<p style="margin:16px 0 0;font-size:16px;line-height:24px">${escape(text)}</p>`;

const figureHtml = (figure) =>
  `<p style="margin:20px 0 0;padding:18px 12px;border-radius:12px;background:#f3ebfe;color:#3700b3;text-align:center;
    font-size:30px;line-height:36px;font-weight:800;letter-spacing:2px">${escape(figure)}</p>`;

const unsubscribeHtml = (url) => ` <a href="${escape(url)}" style="color:#3700b3">Unsubscribe</a>`;

// Tables and inline styles are what every mail program draws alike.
const mailHtml = ({ subject, heading, figure, paragraphs, footer, unsubscribeUrl }) => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escape(subject)}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#f2f2f7">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
  style="max-width:520px;table-layout:fixed;overflow-wrap:break-word;font-family:${FONT};color:#1a1a1a">
<tr><td style="padding:20px 28px;border-radius:16px 16px 0 0;background:#6200ee;color:#ffffff;
  font-size:20px;font-weight:800">Kettlehour</td></tr>
<tr><td style="padding:28px;border-radius:0 0 16px 16px;background:#ffffff">
<h1 style="margin:0;font-size:24px;line-height:30px;font-weight:800">${escape(heading)}</h1>
${figure ? figureHtml(figure) : ''}
${paragraphs.map(paragraphHtml).join('\n')}
</td></tr>
<tr><td style="padding:16px 28px;font-size:13px;line-height:19px;color:#555555">
${escape(footer)}${unsubscribeUrl ? unsubscribeHtml(unsubscribeUrl) : ''}
</td></tr>
</table>
</body>
</html>`;

/** Every part is plain text. `figure` is the one thing to see at a glance, such as a code or a time. */
export const renderMail = ({ subject, heading = subject, footer = 'Sent by Kettlehour.', ...letter }) => {
  const { figure, paragraphs, unsubscribeUrl } = letter;
  const lines = [heading, figure, ...paragraphs, footer, unsubscribeUrl && `Unsubscribe: ${unsubscribeUrl}`];
  return { text: lines.filter(Boolean).join('\n\n'), html: mailHtml({ subject, heading, footer, ...letter }) };
};
