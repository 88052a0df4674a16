// Mustache escapes every {{value}}, so a name or a note can only ever be text.
import { DAY, PAGE, TEXT, WARNING } from "./fit";

const STYLE = `
@page { size: A4 portrait; margin: 10mm }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { color: #000; -webkit-text-size-adjust: none;
  font-family: Roboto, Helvetica, Arial, "Hiragino Sans", "Noto Sans CJK JP", sans-serif }
section { width: ${PAGE.width}pt; height: ${PAGE.height}pt; margin: auto; overflow: hidden; break-inside: avoid }
section + section { break-before: page }
header { height: ${PAGE.title}pt; display: flex; align-items: baseline; justify-content: space-between; font-size: 9pt }
h1 { font-size: 30pt; line-height: 1.2 }
.warning { font-size: ${WARNING.size}pt; line-height: ${WARNING.line}pt; font-weight: 700; white-space: pre-line }
.row { display: flex; border: solid #000; border-width: 0 0 .75pt .75pt }
.row > div { position: relative; flex: 1; min-width: 0; border-right: .75pt solid #000; overflow: hidden }
.weekdays { height: ${PAGE.weekdays}pt; border-top-width: .75pt; font-size: 11pt; line-height: 18pt; font-weight: 700; text-align: center }
.day { padding: 0 ${DAY.padding}pt }
.head { height: ${DAY.head}pt; display: flex; align-items: center; gap: 2pt }
.head b { font-size: 17pt; white-space: nowrap }
.head small { font-size: 6.5pt; line-height: 7pt; max-height: 21pt; overflow: hidden; padding-right: 3pt }
.red { color: #AE2A1C } .blue { color: #1F57AE }
.holiday { background-color: #FBE7E2 }
.holiday::after { content: ""; position: absolute; top: -5pt; right: -5pt; width: 10pt; height: 10pt;
  background: #AE2A1C; transform: rotate(45deg) }
.break { background-color: #E2E2E2; outline: 1pt dashed #000; outline-offset: -2pt }
.type { display: flex; margin-bottom: ${TEXT.gap}em; line-height: ${TEXT.line}; font-weight: 700; white-space: pre }
.marks { display: flex; flex-wrap: wrap; font-size: 9pt }
.slot { flex: none; display: inline-flex; align-items: center; width: ${TEXT.mark}em; height: ${TEXT.line}em; vertical-align: top }
.mark { flex: none; display: flex; align-items: center; justify-content: center; width: 1.5em; height: 1.5em; border-radius: 50%; font-size: .6em; font-style: normal }
.mark svg { width: 70%; height: 70% }
.key { height: ${PAGE.key}pt; display: flex; flex-wrap: wrap; align-items: center; column-gap: 10pt; font-size: 8.5pt; line-height: 11pt }
.swatch { position: relative; display: inline-block; width: 14pt; height: 11pt; border: .5pt solid; overflow: hidden; vertical-align: top }
.notes { line-height: ${TEXT.noteLine}; overflow-wrap: anywhere }
.notes p { margin-bottom: ${TEXT.noteGap}em }
.run-on p { display: inline; margin-right: .5em }
.plain { display: inline-block; margin-right: 1em }
`;

export const PARTIALS = {
  mark: `<span class="slot"><i class="mark" style="background: {{color}}; color: {{ink}}">{{{svg}}}{{letter}}</i></span>`,
};

export const TEMPLATE = `<!doctype html>
<html lang="{{language}}"><head><meta charset="utf-8"><title>{{documentTitle}}</title>
<style>${STYLE}</style></head><body>
{{#months}}<section>
  <header><h1>{{title}}</h1><span>{{asOf}}</span></header>
  {{#warning}}<p class="warning">{{warning}}</p>{{/warning}}
  <div class="row weekdays">{{#weekdays}}<div class="{{tone}}">{{name}}</div>{{/weekdays}}</div>
  {{#weeks}}<div class="row" style="height: {{height}}pt">
    {{#days}}<div class="day {{ground}}">{{#number}}
      <div class="head"><b class="{{tone}}">{{number}}{{signs}}</b><small>{{remark}}</small></div>
      {{#named}}<div class="type" style="font-size: {{size}}pt">{{>mark}}<span>{{text}}</span></div>{{/named}}
      <div class="marks">{{#unnamed}}{{>mark}}{{/unnamed}}</div>
    {{/number}}</div>{{/days}}
  </div>{{/weeks}}
  <div class="key">
    {{#cues}}<span>{{#ground}}<i class="swatch {{ground}}"></i> {{/ground}}{{label}}</span>{{/cues}}
  </div>
  <div class="notes {{#isRunOn}}run-on{{/isRunOn}}" style="font-size: {{noteSize}}pt">
    {{#noted}}<p>{{>mark}}<b>{{name}}</b>&ensp;{{note}}</p>{{/noted}}
    <p>{{#plain}}<span class="plain">{{>mark}}<b>{{name}}</b></span>{{/plain}}</p>
  </div>
</section>{{/months}}
</body></html>`;
