// Metro's minifier. Oxc is many times as fast as Terser, and its output compresses better.
const remapping = require("@jridgewell/remapping");
const { minifySync } = require("oxc-minify");

module.exports = ({ code, map, filename }) => {
  // Oxc keeps a library's notice only under this tag.
  const tagged = code.replace(/^ *\* @copyright/gm, " * @license Copyright");
  const result = minifySync("module.js", tagged, {
    // It would otherwise shorten code with syntax that older browsers lack.
    compress: { target: "es2020" },
    codegen: { legalComments: "inline" },
    sourcemap: true,
  });
  if (result.errors.length > 0) throw new Error(`${result.errors[0].message} in ${filename}`);
  return { code: result.code, map: remapping([result.map, map], () => null) };
};
