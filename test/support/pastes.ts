const docsSpan = (text, weight = 400) =>
  `<span style="font-size:11pt;font-family:Arial,sans-serif;color:#000000;background-color:transparent;font-weight:${weight};font-style:normal;font-variant:normal;text-decoration:none;vertical-align:baseline;white-space:pre;white-space:pre-wrap;">${text}</span>`;
const docsParagraph = (spans) =>
  `<p dir="ltr" style="line-height:1.38;margin-top:0pt;margin-bottom:0pt;" role="presentation">${spans}</p>`;
const docsBullet = (spans) =>
  `<li dir="ltr" style="list-style-type:disc;font-size:11pt;font-weight:400;white-space:pre;" aria-level="1">${docsParagraph(spans)}</li>`;

/** A heading, two bullets and one bold word, in the markup that Google Docs puts on the clipboard. */
export const GOOGLE_DOCS_PASTE = `<meta charset="utf-8"><b style="font-weight:normal;" id="docs-internal-guid-5f1c2a7e-7fff"><h1 dir="ltr" style="line-height:1.38;margin-top:20pt;">${docsSpan('Why we pray')}</h1><ul style="margin-top:0;padding-inline-start:48px;">${docsBullet(docsSpan('God ') + docsSpan('listens', 700) + docsSpan(' to us'))}${docsBullet(docsSpan('Prayer changes us'))}</ul><br></b><br class="Apple-interchange-newline">`;

export const GOOGLE_DOCS_TIDIED =
  '<h2>Why we pray</h2><ul><li><p>God <strong>listens</strong> to us</p></li><li><p>Prayer changes us</p></li></ul>';

export function wordListItem(marker, level, text) {
  return `<p class=MsoListParagraphCxSpMiddle style='text-indent:-18.0pt;mso-list:\r\nl0 level${level} lfo1'><![if !supportLists]><span style='font-family:Symbol'><span style='mso-list:Ignore'>${marker}<span style='font:7.0pt "Times New Roman"'>&nbsp;&nbsp;&nbsp;\r\n</span></span></span><![endif]>${text}<o:p></o:p></p>\r\n\r\n`;
}

export const SERMON_WORDS = Array.from({ length: 300 }, (_, index) => `word${index + 1}`);

const wordSpan = (word) =>
  `<span lang=EN-GB style='font-size:12.0pt;line-height:107%;font-family:"Calibri",sans-serif;\r\nmso-ascii-theme-font:minor-latin;mso-fareast-font-family:"Times New Roman";mso-bidi-font-weight:bold;mso-fareast-language:EN-GB'>${word} </span>`;
const wordParagraph = (index) =>
  `<p class=MsoNormal>${SERMON_WORDS.slice(index * 30, index * 30 + 30)
    .map(wordSpan)
    .join('')}<o:p></o:p></p>\r\n<p class=MsoNormal><o:p>&nbsp;</o:p></p>\r\n`;

/** 300 words and a two-item list inside more than 80 KB of Word's markup. */
export const WORD_PASTE = `<html xmlns:o="urn:schemas-microsoft-com:office:office"><head><meta name=Generator content="Microsoft Word 15"><title>Sermon.docx</title>
<!--[if gte mso 9]><xml>${'<w:LsdException Locked="false" Priority="39" SemiHidden="true" Name="toc 1"/>'.repeat(200)}</xml><![endif]-->
<style><!-- p.MsoNormal {mso-style-parent:""; margin:0cm;} --></style></head>
<body lang=EN-GB><!--StartFragment--><div class=WordSection1>${Array.from({ length: 10 }, (_, index) => wordParagraph(index)).join('')}
${wordListItem('·', 1, 'Read')}${wordListItem('·', 1, 'Pray')}</div><!--EndFragment--></body></html>`;
