// Plays Home Assistant's part for the configuration in docs/voice.md. It knows only what that uses.
import { readFileSync } from "node:fs";

import nunjucks from "nunjucks";
import { parse } from "yaml";

const templates = new nunjucks.Environment(null, { autoescape: false, throwOnUndefined: true })
  .addFilter("to_json", (value) => JSON.stringify(value))
  .addFilter("regex_replace", (text, find, put) => text.replace(new RegExp(find, "g"), put));

const render = (template, variables) => templates.renderString(template, variables).trim();

const renderEach = (map, variables) =>
  Object.entries(map).map(([name, template]) => [name, render(template, variables)]);

/** A sentence template has (a|b), [optional] and {wildcard}. */
function patternOf(command) {
  const groups = command
    .replaceAll("[", "(")
    .replaceAll("]", ")?")
    .replace(/\{(\w+)\}/g, "(?<$1>.+)");
  return new RegExp(`^${groups}[?？.。]?$`, "i");
}

function readConfiguration(serverUrl, secret) {
  const page = readFileSync("docs/voice.md", "utf8")
    .replace("https://garbage.example.com", serverUrl)
    .replace("YOUR_SECRET", secret);
  const blocks = [...page.matchAll(/```yaml\n([^`]*)```/g)].map(([, yaml]) => yaml);
  const secrets = parse(blocks[0]);
  return parse(blocks.at(-1), {
    customTags: [{ tag: "!secret", resolve: (name) => secrets[name] }],
  });
}

/** Like `rest_command`, it gives any status as a reply, and throws if there is no answer. */
async function send({ url, method, content_type, headers, payload }, data) {
  const response = await fetch(render(url, data), {
    method,
    headers: [...renderEach(headers, data), ["content-type", content_type]],
    body: render(payload, data),
  });
  return { status: response.status, content: await response.json() };
}

export function assistFor(serverUrl, secret) {
  const { rest_command, automation } = readConfiguration(serverUrl, secret);

  async function run([call, respond], variables) {
    // Home Assistant turns a result that looks like a number into one.
    const data = renderEach(call.data, variables).map(([name, text]) => [
      name,
      /^[1-9]\d*$/.test(text) ? Number(text) : text,
    ]);
    const command = rest_command[call.action.replace("rest_command.", "")];
    try {
      variables[call.response_variable] = await send(command, Object.fromEntries(data));
    } catch (error) {
      if (!call.continue_on_error) throw error;
    }
    return render(respond.set_conversation_response, variables);
  }

  /** Resolves to Assist's answer, or undefined if no sentence matches. */
  return async function say(sentence) {
    for (const { triggers, actions } of automation) {
      for (const { id, command } of triggers) {
        const match = [command]
          .flat()
          .map((one) => patternOf(one).exec(sentence))
          .find(Boolean);
        if (match) return run(actions, { trigger: { id, slots: match.groups } });
      }
    }
  };
}
