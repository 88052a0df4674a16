// Metro's minifier. Oxc is many times as fast as Terser, and its output compresses better.
const remapping = require("@jridgewell/remapping");
const { minifySync } = require("oxc-minify");

module.exports = ({ code, map, filename }) => {
  const result = minifySync("module.js", code, {
    // It would otherwise shorten code with syntax that older browsers lack.
    compress: { target: "es2020" },
    codegen: { asciiOnly: true },
    sourcemap: true,
  });
  if (result.errors.length > 0) throw new Error(`${result.errors[0].message} in ${filename}`);
  return { code: result.code, map: remapping([result.map, map], () => null) };
};
