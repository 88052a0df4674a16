import type { Messages } from "../en";

export const voice: Messages["voice"] = {
  title: "音声アシスタント",
  status: "状態",
  notLinked: "未連携",
  waiting: "コードの入力待ち",
  linked: "連携済み",
  speaker: (name) => `スピーカー ${name}`,
  linkedSince: (date) => `${date}から`,
  unknown: "確認できませんでした。接続してからお試しください。",
  link: "連携する",
  linkAnother: "別のスピーカーを連携",
  newCode: "新しいコードを作成",
  codeHelp: (time) =>
    `このコードをアシスタントのアプリに入力してください。${time}まで、1回だけ使えます。`,
  sayToLink: "Home Assistantには、こう話すか入力します",
  linkPhrase: (code) => `ごみの連携コードは${code}`,
  unlink: "解除",
  unlinkTitle: (name) => `スピーカー ${name} の連携を解除しますか？`,
  unlinkBody: "もう一度連携するまで、スピーカーは答えなくなります。",
  ask: "話しかけ方",
  phrases: ["今日のごみは何？", "明日のごみは何？"],
  quoted: (phrase) => `「${phrase}」`,
};
