// react-native-svg's native views. Their parsers throw on paths and lengths that a browser skips in silence.
import { createElement } from "react";

const NUMBER = String.raw`[-+]?(?:\d+\.?\d*|\.\d+)(?:e[-+]?\d+)?`;
const ARGUMENT = { n: new RegExp(String.raw`^\s*${NUMBER}\s*,?`, "i"), f: /^\s*[01]\s*,?/ };
/** What each command takes: `n` is a number and `f` a flag. */
const COMMANDS = {
  m: "nn",
  l: "nn",
  h: "n",
  v: "n",
  c: "nnnnnn",
  s: "nnnn",
  q: "nnnn",
  t: "nn",
  a: "nnnffnn",
  z: "",
};
const LENGTH = new RegExp(`^${NUMBER}(%|px|em|ex|pt|pc|mm|cm|in)?$`, "i");
const LENGTH_PROPS = /^(c?[xy][12]?|r[xy]?|width|height|bbWidth|bbHeight|strokeWidth|opacity)$/;

function isNativePath(path: string): boolean {
  if (!/^\s*(m|$)/i.test(path)) return false;
  return (path.match(/[mlhvcsqtaz][^mlhvcsqtaz]*/gi) ?? []).every((segment) => {
    const kinds = COMMANDS[segment[0].toLowerCase()];
    let rest = segment.slice(1);
    do {
      for (const kind of kinds) {
        if (!ARGUMENT[kind].test(rest)) return false;
        rest = rest.replace(ARGUMENT[kind], "");
      }
    } while (kinds && rest.trim());
    return !rest.trim();
  });
}

export const strictSvgView = (name: string) =>
  function SvgView(props) {
    if (props.d != null && !isNativePath(props.d))
      throw new Error(`${name} cannot parse the path "${props.d}"`);
    for (const [prop, value] of Object.entries(props))
      if (value != null && LENGTH_PROPS.test(prop) && !LENGTH.test(String(value)))
        throw new Error(`${name} cannot take ${prop}=${value}`);
    return createElement(name, props);
  };
