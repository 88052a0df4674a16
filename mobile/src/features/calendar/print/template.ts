// Mustache escapes every {{value}}, so a name or a note can only ever be text.
import { BARE_MARK, DAY_HEAD, LARGE_MARK, LINE, MARK, PAGE, WARNING_SIZE } from "./density";

const STYLE = `
@page { size: A4 portrait; margin: 10mm }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { color: #000; line-height: ${LINE}; overflow-wrap: anywhere; -webkit-text-size-adjust: none;
  font-family: Roboto, Helvetica, Arial, "Hiragino Sans", "Noto Sans CJK JP", sans-serif }
section { width: ${PAGE.width}pt; height: ${PAGE.height}pt; margin: auto; display: flex; flex-direction: column;
  overflow: hidden; break-inside: avoid }
section + section { break-before: page }
section > * { flex: none }
header { height: 42pt; display: flex; align-items: baseline; justify-content: space-between; font-size: 9pt }
header b { font-size: 13pt }
h1 { font-size: 28pt }
.warning { margin-bottom: 3pt; font-size: ${WARNING_SIZE}pt; font-weight: 700; white-space: pre-line }
.row { display: flex; border: solid #000; border-width: 0 0 .75pt .75pt }
.row > div { position: relative; flex: 1; min-width: 0; padding: 0 2pt; border-right: .75pt solid #000 }
.weekdays { border-top-width: .75pt; font-size: 11pt; line-height: 16pt; font-weight: 700; text-align: center }
.week { flex: 1 0 0 }
.head { height: ${DAY_HEAD}pt; display: flex; align-items: center; gap: 2pt }
.head b { font-size: 16pt; white-space: nowrap }
.head small { font-size: 6.5pt; line-height: 1.05; padding-right: 3pt }
.red { color: #AE2A1C } .blue { color: #1F57AE }
.holiday { background-color: #FBE7E2 }
.holiday::after { content: ""; position: absolute; top: 0; right: 0;
  border-top: 7pt solid #AE2A1C; border-left: 7pt solid transparent }
.break { background-color: #E2E2E2; outline: 1pt dashed #000; outline-offset: -2pt }
.mark { flex: none; width: ${MARK.size}em; height: ${MARK.size}em; margin-right: ${MARK.gap}em; vertical-align: top }
.type { display: flex; margin-bottom: 1pt; font-weight: 500; text-wrap: balance }
.stacked .type { flex-direction: column; align-items: center; margin-bottom: 3pt; text-align: center }
.stacked .mark { margin: 0 0 1pt; font-size: ${LARGE_MARK / MARK.size}pt }
.bare { display: flex; flex-wrap: wrap }
.bare .mark { margin: 0; font-size: ${BARE_MARK / MARK.size}pt }
.key { padding: 4pt 0; display: flex; flex-wrap: wrap; column-gap: 10pt; font-size: 8.5pt }
.swatch { position: relative; display: inline-block; width: 14pt; height: 11pt; border: .5pt solid; vertical-align: top }
.legend .mark { margin-right: .3em }
.noted { margin-bottom: 1pt }
.run-on .noted { display: inline; margin-right: .5em }
.clamped { display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden }
.plain { display: inline-block; margin: 0 1em 1pt 0 }
`;

export const PARTIALS = {
  mark: `<svg class="mark" viewBox="-5 -5 34 34" color="{{ink}}">
    <circle cx="12" cy="12" r="16.5" fill="{{paint}}" {{#isUnknown}}stroke="#000" stroke-dasharray="3"{{/isUnknown}}/>
    {{{pictogram}}}{{#letter}}<text x="12" y="19" text-anchor="middle" font-size="20" font-weight="700" fill="{{ink}}">{{letter}}</text>{{/letter}}</svg>`,
  entry: `{{#mark}}{{>mark}}{{/mark}}<b>{{name}}</b>{{#details}}&ensp;{{.}}{{/details}}`,
};

export const TEMPLATE = `<!doctype html>
<html lang="{{language}}"><head><meta charset="utf-8"><title>{{documentTitle}}</title>
<style>${STYLE}</style></head><body>
{{#months}}<section>
  <header><h1>{{title}}</h1><b>{{putOutBy}}</b><span>{{asOf}}</span></header>
  {{#warning}}<p class="warning">{{#unknownMark}}{{>mark}}{{/unknownMark}} {{warning}}</p>{{/warning}}
  <div class="row weekdays">{{#weekdays}}<div class="{{tone}}">{{name}}</div>{{/weekdays}}</div>
  {{#weeks}}<div class="row week {{#isStacked}}stacked{{/isStacked}}" style="font-size: {{nameSize}}pt">
    {{#days}}<div class="day {{ground}}">{{#number}}
      <div class="head"><b class="{{tone}}">{{number}}{{signs}}</b><small>{{remark}}</small></div>
      {{#named}}<div class="type">{{#mark}}{{>mark}}{{/mark}}<span>{{name}}</span></div>{{/named}}
      <div class="bare">{{#bare}}{{#mark}}{{>mark}}{{/mark}}{{/bare}}</div>
    {{/number}}</div>{{/days}}
  </div>{{/weeks}}
  <div class="key">
    {{#cues}}<span>{{#ground}}<i class="swatch {{ground}}"></i> {{/ground}}{{label}}</span>{{/cues}}
  </div>
  <div class="legend {{#isRunOn}}run-on{{/isRunOn}}" style="font-size: {{noteSize}}pt">
    {{#noted}}<p class="noted {{#noteLines}}clamped{{/noteLines}}" style="-webkit-line-clamp: {{noteLines}}">{{>entry}}</p>{{/noted}}
    <p>{{#plain}}<span class="plain">{{>entry}}</span>{{/plain}}</p>
  </div>
</section>{{/months}}
</body></html>`;
